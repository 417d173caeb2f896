import { bytesOf } from "@/lib/escpos/segment"
import { compose, latin, print } from "@/tests/support/slips"

const before = (value) => ({ attachment: "beforeCopy", value })
const DRAWER = { attachment: "afterJob", value: "1B 70 00 19 FA" }
const RESET = "\x1b@\x1bt\x00"
const BODY = "\x1ba\x00\x1d!\x00Hi\n\x1d!\x00"

test("commands before a copy follow its initialising, in their order", async () => {
  const commands = [
    before("1B 33 28"),
    { attachment: "none", value: "07" },
    before("\\x1B\\x47\\x01"),
  ]
  const { bytes } = await print("Hi", { copies: 2 }, commands)
  expect(latin(bytes)).toBe(
    `\x1b@\x1bt\x00\x1b3\x28\x1bG\x01${BODY.replace("\n", "\n\x1b2")}${RESET}`.repeat(
      2,
    ),
  )
})

test("a command after the job is in no copy", async () => {
  const { job, bytes } = await print("Hi", { copies: 2 }, [DRAWER])
  expect(latin(bytes)).toBe(`\x1b@\x1bt\x00${BODY}`.repeat(2))
  expect(latin(bytesOf(job.afterJob))).toBe("\x1bp\x00\x19\xfa")
})

test("the code page is selected again after an attached ESC @", async () => {
  const { bytes, paper } = await print("ação", { codePage: 850 }, [
    before("1B 40"),
  ])
  expect(latin(bytes).slice(0, 14)).toBe("\x1b@\x1c.\x1bt\x02".repeat(2))
  expect(paper.lines).toEqual(["ação"])
})

test("copies that are alike share their drawn lines", async () => {
  const { job } = await print("₹450", { copies: 10 }, [before("1B 33 28")])
  const first = [...job.slip(0)]
  const bands = [...job.slip(9)].filter(({ kind }) => kind === "band")
  expect(new Set(bands.map((band) => first.includes(band)))).toEqual(
    new Set([true]),
  )
})

test.each([
  ["1B 4D 01", { areaDots: 384, cell: { width: 9, height: 17 } }],
  ["1B 21 B9", { cell: { width: 9 }, bold: true, underline: true }],
  ["1B 20 04 1D 21 11", { cell: { width: 16, height: 24 } }],
  ["1D 4C 30 00", { areaDots: 336 }],
  ["1D 4C 30 00 1D 57 F0 00", { areaDots: 240 }],
  ["1B 33 28", { lineRows: 40 }],
  ["1B 4D 01 1B 40", { cell: { width: 12 } }],
  ["1D 4C 70 01 1B 4D 01", { areaDots: 384, cell: { width: 9 } }],
  ["1B 20 FF", { cell: { width: 12 } }],
])("after %s, text is set by %j", (value, modes) => {
  expect(compose("", {}, [before(value)]).setup.attached.modes).toMatchObject(
    modes,
  )
})

test.each(["1B 74 11", "1C 26", "1B 74 11 8F E0 A8 0A"])(
  "an attached %s never garbles the slip's text",
  async (value) => {
    const { bytes, paper } = await print("ação", { codePage: 850 }, [
      before(value),
    ])
    expect(paper.lines.at(-1)).toBe("ação")
    expect(latin(bytes).split("\x1c.\x1bt\x02")).toHaveLength(3)
  },
)

test("a command at the end of each copy comes before its feed and cut", async () => {
  const { bytes } = await print(
    "Hi",
    { copies: 2, feedLines: 1, cutAtEnd: true },
    [{ attachment: "afterCopy", value: "07" }],
  )
  expect(latin(bytes).match(/Hi\n\x07\x1d!\x00\n\x1dV\x01/g)).toHaveLength(2)
})

test("text at the end of a copy takes neither the slip's size nor its alignment", async () => {
  const { paper, job } = await print("Hi", { fontSize: "L", align: "right" }, [
    { attachment: "afterCopy", value: "42 79 65 0A" },
  ])
  expect(paper.elements.at(-1)).toMatchObject({ text: "Bye", x: 0, scaleY: 1 })
  expect([...job.slip(0)].reduce((sum, { rows }) => sum + rows, 0)).toBe(78)
})
