import { readWith } from "@/scripts/bench/documents/readers"

/** What zbarimg reads on a bitmap of paper, as `EAN-13:…`, a code to a line. For slow tests only. */
export const scanPaper = (paper) =>
  readWith("zbarimg", ["--quiet", "--nodbus", "pgm:-"], paper).trimEnd()
