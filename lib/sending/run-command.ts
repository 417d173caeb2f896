import { queriesIn } from "@/lib/commands/reply"
import { zerosToFinish } from "@/lib/commands/unfinished"
import { controlByte } from "@/lib/escpos/control-codes"
import { decode } from "@/lib/escpos/decoder"
import type { Segment } from "@/lib/escpos/segment"
import { isFault } from "@/lib/escpos/status"
import { codeOf } from "@/lib/failure"
import type { ConnectedPrinter } from "@/lib/sending/connected-printer"
import { EMPTY_PIECE, type Sent } from "@/lib/sending/pacing/pacer"
import { openPieces } from "@/lib/sending/pacing/pieces"
import { CHUNK_BYTES, type Socket } from "@/lib/sending/pacing/socket"

const EXPECTED_REPLY_MS = 1500

/** A maker's own command may answer too. */
const STRAY_REPLY_MS = 200

/** A reply is whole once no more of it has come for this long. */
const REPLY_GAP_MS = 50

const DLE = controlByte("DLE")

/** A printer that has stopped still obeys these, and they may ask it why. */
function isRealTime(bytes: Uint8Array): boolean {
  return (
    bytes.length <= CHUNK_BYTES &&
    decode(bytes).every(({ start }) => bytes[start] === DLE)
  )
}

async function exchange(
  command: Segment,
  socket: Socket,
  send: () => Promise<unknown>,
): Promise<Uint8Array> {
  const queries = queriesIn(command.bytes)
  const reply: number[] = []
  const stopCollecting = socket.divert(
    (bytes) => reply.push(...bytes),
    queries.some(({ id }) => id === "automaticStatus"),
  )
  try {
    await send()
    const waitMs = queries.length > 0 ? EXPECTED_REPLY_MS : STRAY_REPLY_MS
    let heard = 0
    const hasGrown = (): boolean => reply.length > heard
    await socket.until(hasGrown, waitMs)
    for (let ms = 0; hasGrown() && ms < waitMs; ms += REPLY_GAP_MS) {
      heard = reply.length
      await socket.pause(REPLY_GAP_MS)
    }
  } finally {
    stopCollecting()
  }
  return Uint8Array.from(reply)
}

/** Run now: sends the bytes once, as they are. Resolves with the reply. */
export async function runCommand(
  command: Segment,
  printer: ConnectedPrinter,
): Promise<Uint8Array> {
  const { clearing, pacer, socket, limits } = printer
  const { bytes, rows } = command
  const missing = zerosToFinish(bytes)

  if (!missing && isRealTime(bytes)) {
    await printer.prepare().catch((error: unknown) => {
      if (!isFault(codeOf(error))) throw error
    })
    return exchange(command, socket, () => socket.write(bytes))
  }

  await printer.requireReady()
  return clearing.guard("command", async () => {
    if (missing) clearing.noteUnfinished(missing)
    const reply = await exchange(command, socket, async () => {
      await pacer.send(openPieces(command, limits()))
      await pacer.drain()
    })
    if (!missing && rows > 0) {
      const sent: Sent[] = []
      await pacer.send([EMPTY_PIECE], (piece) => sent.push(piece))
      await pacer.waitForPaper(sent[0])
      await pacer.drain()
    }
    return reply
  })
}
