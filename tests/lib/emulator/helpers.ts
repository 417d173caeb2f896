import { paintPaper } from "@/lib/emulator/paint-paper"
import { layPaper } from "@/lib/emulator/paper"
import { loadJobBuilder } from "@/tests/support/slips"

export const lay = (text) =>
  layPaper(Uint8Array.from(Buffer.from(text, "latin1")), { widthDots: 384 })

export async function paint(text) {
  const paper = lay(text)
  return paintPaper(paper, 0, paper.rows, (await loadJobBuilder()).lineDrawer)
}
