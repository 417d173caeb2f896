import { paintPaper } from "@/lib/emulator/paint-paper"
import { layPaper } from "@/lib/emulator/paper"
import { inkOf, loadJobBuilder } from "@/tests/support/slips"
import { scanPaper } from "@/tests/support/zbar"

const lay = (text) =>
  layPaper(Uint8Array.from(Buffer.from(text, "latin1")), { widthDots: 384 })

async function paint(text) {
  const paper = lay(text)
  return paintPaper(paper, 0, paper.rows, (await loadJobBuilder()).lineDrawer)
}

test.each(["gypsy Jig", "Caf\x82 \x90 \x9c5"])(
  "Font B keeps %j in its own cells, with no stray line",
  async (text) => {
    const ink = inkOf(await paint(`\n\x1bM\x01${text}\n\n`))
    expect(ink.top).toBeGreaterThanOrEqual(30)
    expect(ink.bottom).toBeLessThanOrEqual(30 + 20)
    expect(ink.right).toBeLessThanOrEqual(text.length * 9)
    expect(ink.right).toBeGreaterThan((text.length - 1) * 9)
  },
)

test("an underline runs under spaces too", async () => {
  const row = { top: 23, bottom: 24 }
  expect(inkOf(await paint("\x1b-\x01a b\n"), row).dots).toBe(36)
})

test("white on black fills the cells", async () => {
  expect(inkOf(await paint("\x1dB\x01  \n")).dots).toBe(24 * 24)
})

test("letter spacing moves each letter", async () => {
  const [plain, spaced] = [await paint("HHH\n"), await paint("\x1b \x0aHHH\n")]
  expect(inkOf(spaced).right - inkOf(plain).right).toBe(20)
})

const counted = (m, data) =>
  `\x1dk${m}${String.fromCharCode(data.length)}${data}`

test.each([
  ["\x1dk\x0003600029145\x00", "EAN-13:0036000291452"],
  [counted("B", "04210000526"), "EAN-13:0042100005264"],
  ["\x1dk\x02890103089564\x00", "EAN-13:8901030895647"],
  [counted("D", "9638507"), "EAN-8:96385074"],
  ["\x1dk\x04AB-12\x00", "CODE-39:AB-12"],
  [counted("F", "12345678"), "I2/5:12345678"],
  [counted("G", "A40156B"), "Codabar:A40156B"],
  [counted("H", "Ab12"), "CODE-93:Ab12"],
  [counted("I", "{BNo.{C\x0c\x22\x38"), "CODE-128:No.123456"],
  ["\x1d(k\x03\x001C\x04\x1d(k\x05\x001P0Hi\x1d(k\x03\x001Q0", "QR-Code:Hi"],
])("the code of %j reads back as %s", async (command, expected) => {
  expect(scanPaper(await paint(`\n\x1dw\x02\x1dh\x30${command}\n`))).toBe(
    expected,
  )
})

test("a barcode's digits are set below it, with the check digit", () => {
  const { marks, rows } = lay("\x1dH\x02\x1dh\x30\x1dk\x02890103089564\x00")
  expect(marks[1]).toMatchObject({ text: "8901030895647", y: 52 })
  expect(rows).toBe(76)
})

test("a code in the middle of a line is not printed", () => {
  expect(lay("A\x1dk\x04B\x00\n")).toMatchObject({ rows: 30, leftover: 5 })
})
