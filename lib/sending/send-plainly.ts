import type { Segment } from "@/lib/escpos/segment"
import { RESET } from "@/lib/sending/clearing"
import type { ConnectedPrinter } from "@/lib/sending/connected-printer"
import { openPieces, type Piece } from "@/lib/sending/pacing/pieces"
import type { JobWatcher } from "@/lib/sending/send-slips"
import type { Job } from "@/lib/slip/job"

/**
 * Writes the job's first slip at once and asks nothing, so it comes out whole
 * only if the printer has flow control. If bytes are lost, the printer is left
 * inside a band. So it is cleared before the slip is fed out.
 */
export function sendPlainly(
  job: Job,
  printer: ConnectedPrinter,
  watcher: JobWatcher = {},
): Promise<void> {
  const { clearing, pacer, limits } = printer
  const open = (segment: Segment): Piece[] => openPieces(segment, limits())
  return printer.observe(watcher, async () => {
    const body = [...job.slip(0)].filter(({ kind }) => kind !== "ending")
    await printer.requireReady()
    await clearing.guard("slip", async () => {
      await clearing.feedOut(job.ending)
      await pacer.write(body.flatMap(open))
      await pacer.drain()
      clearing.noteUnfinished()
      await clearing.clear()
      await pacer.send([RESET, ...job.ending].flatMap(open))
      await pacer.drain()
    })
  })
}
