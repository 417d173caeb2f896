import { createReplyReader } from "@/lib/sending/pacing/replies"
import { createSimulatedClock } from "@/scripts/simulated-clock"

const bytesOf = (hex) => Buffer.from(hex.replaceAll(" ", ""), "hex")

function readerWithLog() {
  const log = []
  const reader = createReplyReader(createSimulatedClock(), ({ kind, bytes }) =>
    log.push(`${kind} ${Buffer.from(bytes).toString("hex")}`),
  )
  return { reader, log }
}

test.each([
  ["00 12 0c 7e", "mark 00,status 12,mark 0c,status 7e"],
  ["11 13", "xon 11,xoff 13"],
  ["10 00 00 00 00", "automatic 10000000,mark 00"],
  ["30 00 11 12 0c 00 03", "xon 11,status 12,automatic 30000c00,mark 03"],
  ["10 00 ff 00", "other 1000,other ff,mark 00"],
  ["52 45 41 44 59 00", "other 5245414459,mark 00"],
  ["72 72 52 12", "status 72,status 72,status 52,status 12"],
])("%s is read as %s, at once or byte by byte", (hex, expected) => {
  const whole = readerWithLog()
  whole.reader.read(bytesOf(hex))
  const split = readerWithLog()
  for (const byte of bytesOf(hex)) split.reader.read(Uint8Array.of(byte))
  expect([whole.log.join(), split.log.join()]).toEqual([expected, expected])
})

test.each([
  [false, [0x72, 0x00], ["xon 11", "automatic 10000000", "mark 03"]],
  [true, [0x72, 0x10, 0, 0, 0, 0x00], ["xon 11", "mark 03"]],
])(
  "an answer to Run now is neither mark nor status (automatic status wanted: %s)",
  (wantsAutomatic, expected, others) => {
    const { reader, log } = readerWithLog()
    const answer = []
    const stop = reader.divert((bytes) => answer.push(...bytes), wantsAutomatic)
    reader.read(bytesOf("11 72 10 00 00 00 00"))
    stop()
    reader.read(bytesOf("03"))
    expect([answer, log]).toEqual([expected, others])
  },
)
