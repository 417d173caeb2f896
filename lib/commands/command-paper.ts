import { joinBytes } from "@/lib/bytes"
import { layPaper, type Paper } from "@/lib/emulator/paper"
import { codeTableOf } from "@/lib/escpos/code-pages"
import { encodeReset } from "@/lib/escpos/encoder"
import type { Profile } from "@/lib/settings"

/** The paper that Run now prints, on a printer as every job leaves it. */
export function layCommand(bytes: Uint8Array, profile: Profile): Paper {
  return layPaper(joinBytes([encodeReset(profile).bytes, bytes]), {
    widthDots: profile.paperWidthDots,
    codeTables: { [codeTableOf(profile)]: profile.codePage },
  })
}
