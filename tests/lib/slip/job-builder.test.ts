import { layJob, makePreview } from "@/lib/emulator/preview"
import { decode } from "@/lib/escpos/decoder"
import { bytesOf } from "@/lib/escpos/segment"
import { slipSource } from "@/lib/slip/slip-source"
import {
  compose,
  freshBuilder,
  image,
  png,
  qr,
  run,
} from "@/tests/support/slips"

const TAMIL = Array.from(
  { length: 300 },
  (_, line) => `அரிசி ${line} கிலோ`,
).join("\n")

/** A job over a new builder, and a count of the lines that it has drawn. */
async function counted(text, changes, onDraw = () => {}) {
  const drawn = { lines: 0 }
  const builder = await freshBuilder((rasterizer) => ({
    ...rasterizer,
    drawLine(...args) {
      onDraw(++drawn.lines)
      return rasterizer.drawLine(...args)
    },
  }))
  const { order, setup } = compose(text, changes)
  return {
    drawn,
    setup,
    builder,
    job: await builder.build(slipSource(order), setup),
  }
}

test.each([
  ["a bill", "Rice ₹450\n*Dal* 120\n".repeat(9), { fontSize: "M" }],
  ["large text, cut", "ação\n".repeat(9), { fontSize: "L", cutAtEnd: true }],
  ["a QR code", qr("hello"), { defaultText: "Shop", dateEnabled: true }],
  ["a picture", image(png(32, 32, (x, y) => 4 * (x + y))), {}],
])(
  "the segments of %s end on commands, and know their paper",
  async (_, source, changes) => {
    const composed = compose(source, changes, [
      { attachment: "beforeCopy", value: "48 69 0A" },
    ])
    const segments = [...(await run(composed)).job.slip(0)]
    const expected = { rows: 0, cuts: 0, leftover: 0 }
    segments.forEach((segment, index) => {
      expect(decode(segment.bytes).at(-1).kind).toBe("command")
      const { rows, cuts, leftover } = layJob(
        bytesOf(segments.slice(0, index + 1)),
        composed.setup,
      )
      expected.rows += segment.rows
      expected.cuts += segment.cuts
      expect({ rows, cuts: cuts.length, leftover }).toEqual(expected)
    })
  },
)

test("the first band of a long text costs one drawn line", async () => {
  const { job, drawn } = await counted(TAMIL)
  expect(drawn.lines).toBe(0)
  for (const { kind } of job.slip(0)) if (kind === "band") break
  expect(drawn.lines).toBe(1)
  expect(bytesOf(job.slip(0))).toEqual((await run(compose(TAMIL))).bytes)
})

test("the preview shows what is in view before it draws the rest", async () => {
  const { job, drawn, setup, builder } = await counted(TAMIL)
  const shown = []
  await makePreview(
    job,
    setup,
    builder.lineDrawer,
    async () => {},
    ({ isWhole }) => shown.push({ isWhole, ...drawn }),
  )
  expect(shown.map(({ isWhole }) => isWhole)).toEqual([false, true])
  expect(shown[0].lines).toBeLessThanOrEqual(25)
  expect(shown[1].lines).toBe(300)
})

test("a line that cannot be drawn fails every copy, and shortens none", async () => {
  const { job } = await counted(TAMIL, { copies: 2 }, (count) => {
    if (count === 3) throw new Error("No memory")
  })
  expect(() => [...job.slip(0)]).toThrow("No memory")
  expect(() => [...job.slip(1)]).toThrow("No memory")
})
