import { timerClock } from "@/lib/clock"
import { failingAs, Failure } from "@/lib/failure"
import { type PortResult, sendToPort } from "@/lib/sending/send-to-port"
import type { Pace } from "@/lib/settings"
import type { Job } from "@/lib/slip/job"
import { openSerialPort } from "@/scripts/serial-port"

function report({ status, error, copiesSent }: PortResult): void {
  const code = JSON.stringify(error)
  console.log(
    `{"status": "${status}", "error": ${code}, "copiesSent": ${copiesSent}}`,
  )
}

/**
 * Prints what a History entry would say of the attempt, also of a job that is
 * refused or a port that does not open. Rejects unless the job was sent.
 */
export async function sendToSerialPort(
  path: string,
  build: () => Promise<{ job: Job; pace: Pace }>,
): Promise<void> {
  async function attempt(): Promise<PortResult> {
    const { job, pace } = await build()
    const port = await failingAs("connectFailed", () =>
      openSerialPort(path).catch((error: Error) => {
        console.error(error.message)
        throw error
      }),
    )
    return sendToPort(job, port, pace, timerClock).finally(port.close)
  }

  const result = await attempt().catch((error: unknown): PortResult => {
    if (!(error instanceof Failure)) throw error
    return { status: "failed", error: error.code, copiesSent: 0 }
  })
  report(result)
  if (result.error) throw new Failure(result.error)
}
