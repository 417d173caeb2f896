import type { Printer } from "@/lib/sending/printer"
import { putPrinterField, readPrinter } from "@/services/storage/printers"
import { writeValue } from "@/services/storage/values"

export type SocketKind = Printer["socketKind"]

/** The kind of Bluetooth socket that each printer last took. */
export type SocketKinds = {
  read(address: string): Promise<SocketKind>
  write(address: string, kind: SocketKind): Promise<void>
}

export const storedSocketKinds: SocketKinds = {
  read: async (address) => (await readPrinter(address))?.socketKind ?? "secure",
  write: (address, kind) => putPrinterField(address, "socketKind", kind),
}

/** Empties the value that format 2 kept them in, which its migration leaves. */
export function forgetSocketKinds(): Promise<void> {
  return writeValue("socketKinds", {})
}
