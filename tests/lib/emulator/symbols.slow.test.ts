import { paint } from "@/tests/lib/emulator/helpers"
import { scanPaper } from "@/tests/support/zbar"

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
