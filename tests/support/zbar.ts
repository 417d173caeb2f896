import { execFileSync } from "node:child_process"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

/** The paper is 5 mm wider than the print head on each side. */
const MARGIN_BYTES = 5

/** What ZBar reads on a bitmap of paper, as `EAN-13:…`, a code to a line. */
export function scanPaper({ bits, bytesPerRow, rows }): string {
  const wider = bytesPerRow + 2 * MARGIN_BYTES
  const dots = Buffer.alloc(wider * rows)
  for (let row = 0; row < rows; row++) {
    const ink = bits.subarray(row * bytesPerRow, (row + 1) * bytesPerRow)
    dots.set(ink, row * wider + MARGIN_BYTES)
  }
  const folder = mkdtempSync(path.join(tmpdir(), "paper-"))
  const file = path.join(folder, "paper.pbm")
  try {
    writeFileSync(
      file,
      Buffer.concat([Buffer.from(`P4 ${wider * 8} ${rows}\n`), dots]),
    )
    return execFileSync("zbarimg", ["-q", "--nodbus", file], {
      encoding: "utf8",
      stdio: ["ignore", "pipe", "ignore"],
    }).trimEnd()
  } finally {
    rmSync(folder, { recursive: true })
  }
}
