import type { CustomCommand } from "@/lib/commands/custom-command"
import { hasFlag } from "@/lib/escpos/command-table"
import { decode, isCommand } from "@/lib/escpos/decoder"

/** A command that names no printer is for all of them. */
export function isForPrinter(
  { printerAddress }: Partial<Pick<CustomCommand, "printerAddress">>,
  address: string | null,
): boolean {
  return !printerAddress || printerAddress === address
}

/** Whether the app sends it with prints, or gives it a button on Print. */
export function isInUse({
  pinned,
  attachment,
}: Pick<CustomCommand, "pinned" | "attachment">): boolean {
  return pinned || attachment !== "none"
}

/** Whether another printer might do something else with the bytes, or nothing. */
export function dependsOnMaker(bytes: Uint8Array): boolean {
  return decode(bytes).some((token) =>
    isCommand(token)
      ? hasFlag(token, "byMaker") ||
        hasFlag(token, "permanent") ||
        hasFlag(token, "outOfRange")
      : token.kind === "unknown",
  )
}
