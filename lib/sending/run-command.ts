import { decode } from "@/lib/escpos/decoder"
import { required, type Station } from "@/lib/sending/station"
import type { Pace } from "@/lib/settings"

const EXPECTED_REPLY_MS = 1500

/** A maker's own command may answer too. */
const STRAY_REPLY_MS = 200

/** Sends the bytes once, as they are. Resolves with the printer's reply. */
export function runCommand(
  station: Station,
  bytes: Uint8Array,
  pace: () => Pace,
  expectsReply: boolean,
): Promise<Uint8Array> {
  return station.enqueue(async (attended) => {
    const session = required(attended)
    const waitMs = expectsReply ? EXPECTED_REPLY_MS : STRAY_REPLY_MS
    const wasClear = !session.needsClearing()
    await session.setNeedsClearing(true)
    const reply = await session.exchange(bytes, pace(), waitMs)
    // A command short of its parameters would eat the start of the next slip.
    const last = decode(bytes).at(-1)
    if (last?.kind === "incomplete") session.owe(last.missing)
    else if (wasClear && !session.lost.aborted)
      await session.setNeedsClearing(false)
    return reply
  })
}
