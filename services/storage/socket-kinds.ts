import { readValue, writeValue } from "@/services/storage/values"

export type SocketKind = "secure" | "insecure"

/** The kind of Bluetooth socket that each printer last took. */
export type SocketKinds = {
  read(address: string): Promise<SocketKind>
  write(address: string, kind: SocketKind): Promise<void>
}

async function readAll(): Promise<Record<string, unknown>> {
  return { ...((await readValue("socketKinds")) as object) }
}

export const storedSocketKinds: SocketKinds = {
  read: async (address) =>
    (await readAll())[address] === "insecure" ? "insecure" : "secure",
  write: async (address, kind) =>
    writeValue("socketKinds", { ...(await readAll()), [address]: kind }),
}

export function forgetSocketKinds(): Promise<void> {
  return writeValue("socketKinds", {})
}
