import { fillPreset } from "@/lib/commands/content-presets"
import { reviewCommand } from "@/lib/commands/review"
import { DEFAULT_PROFILE } from "@/lib/settings"
import { print } from "@/tests/support/slips"
import { scanPaper } from "@/tests/support/zbar"

const fill = (id, content, width) => fillPreset({ id, content }, width)

/** Prints the value under a slip's text, and gives what ZBar reads there. */
async function scan(value, paperWidthDots) {
  const { dots } = await print("Thank you", { paperWidthDots, feedLines: 2 }, [
    { attachment: "afterCopy", value },
  ])
  return scanPaper(dots())
}

describe.each([384, 576])("on %i dots", (width) => {
  test.each([
    ["ean13", "400638133393", "EAN-13:4006381333931"],
    ["ean13", " 8 901030 895647\n", "EAN-13:8901030895647"],
    ["ean13", "٤٠٠٦٣٨١-３３３９３", "EAN-13:4006381333931"],
    ["code128", "INV-2041", "CODE-128:INV-2041"],
    ["code128", "a{B}7 {B", "CODE-128:a{B}7 {B"],
    ["code128", "12345678901234567890123", "CODE-128:12345678901234567890123"],
    [
      "code128",
      "1234567890160456789012345678",
      "CODE-128:1234567890160456789012345678",
    ],
    ["code128", "AB162001000112345678", "CODE-128:AB162001000112345678"],
    [
      "qr",
      "upi://pay?pa=shop@bank&am=120.50",
      "QR-Code:upi://pay?pa=shop@bank&am=120.50",
    ],
    ["qr", "மொத்தம் ₹450", "QR-Code:மொத்தம் ₹450"],
    ["qr", "x".repeat(500), `QR-Code:${"x".repeat(500)}`],
  ])("%s of %j is read back from the paper", async (id, content, expected) => {
    const { value } = fill(id, content, width)
    const profile = { ...DEFAULT_PROFILE, paperWidthDots: width }
    expect(reviewCommand(value, profile, "afterCopy").warnings).toEqual([])
    expect(await scan(value, width)).toBe(expected)
  })
})

test.each([
  ["code128", "INV-2041-0007", "CODE-128:INV-2041-0007"],
  ["qr", "மொத்தம் ₹450".repeat(23), `QR-Code:${"மொத்தம் ₹450".repeat(23)}`],
])("a %s made on 80 mm still prints on 58 mm", async (id, content, read) => {
  expect(await scan(fill(id, content, 576).value, 384)).toBe(read)
})
