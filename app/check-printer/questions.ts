import type { TFunction } from "i18next"

import { encodeBands } from "@/lib/escpos/bands"
import type { Segment } from "@/lib/escpos/segment"
import { PAPER_WIDTHS, type PaperWidth } from "@/lib/geometry"
import { columnsOf } from "@/lib/layout/page"
import { type Bitmap, sliceRows } from "@/lib/raster/bitmap"
import { type CodePage, type Profile, ROLL_MM } from "@/lib/settings"
import type { Answers, QuestionId } from "@/lib/slip/check-answers"
import {
  bars,
  darkPicture,
  plainLine,
  ruler,
  sampleLine,
  sizeLines,
  tablesToTry,
} from "@/lib/slip/check-slip"

/** A piece of paper to compare with, made by the emulator from these bytes. */
export type Sample = {
  segments: Segment[]
  widthDots: number
  /** A smaller paper is shown this much narrower than the widest of its kind. */
  share?: number
  codeTables?: Record<number, CodePage>
}

export type Choice = { title: string; answer: Answers; sample: Sample }

export type Question = { title: string; choices: Choice[] }

const NARROW: PaperWidth = 384

const paper = (...segments: Segment[]): Sample => ({ segments, widthDots: 288 })

/** What a printer makes of a picture command that it does not know. */
const JUNK = plainLine("~".repeat(48))

/** The dark picture from a printer that lost bytes: shifted, and cut short. */
function brokenPicture(): Segment[] {
  const picture = darkPicture(NARROW)
  const part = (top: number, bottom: number, shift: number): Bitmap => {
    const rows = sliceRows(picture, top, bottom + 1)
    return { ...rows, rows: bottom - top, bits: rows.bits.subarray(shift) }
  }
  return [
    ...encodeBands(part(0, 96, 0), true),
    ...encodeBands(part(160, 208, 13), true),
    plainLine("v0 0 yyyyyyyyyyyyyyyy"),
    ...encodeBands(part(280, 328, 29), true),
  ]
}

function widthQuestion({ text }: Answers, t: TFunction): Question {
  const widest = Math.max(...PAPER_WIDTHS)
  const choice = (width: PaperWidth, title: string, line: Segment): Choice => ({
    title,
    answer: { width },
    sample: { segments: [line], widthDots: width, share: width / widest },
  })
  return text === "none"
    ? {
        title: t("check.width.roll"),
        choices: ([384, 576] as const).map((width) =>
          choice(
            width,
            t("common.millimetres", { value: ROLL_MM[width] }),
            plainLine(""),
          ),
        ),
      }
    : {
        title: t("check.width.question"),
        choices: PAPER_WIDTHS.map((width) =>
          choice(width, `${columnsOf(width, "S")}`, ruler()),
        ),
      }
}

function lettersQuestion(profile: Profile, t: TFunction): Question {
  const { codePage } = profile
  const lines = tablesToTry(profile).map((table, index) => ({
    title: t("check.letters.line", { number: index + 1 }),
    answer: { letters: table },
    sample: {
      ...paper(...sampleLine(codePage, table, index + 1)),
      codeTables: { [table]: codePage },
    },
  }))
  const none: Choice = {
    title: t("check.letters.none"),
    answer: { letters: "none" },
    sample: paper(plainLine("1: ? ? ? ?")),
  }
  return { title: t("check.letters.question"), choices: [...lines, none] }
}

/** The question in words, with a picture of each answer. */
export function questionOf(
  id: QuestionId,
  answers: Answers,
  profile: Profile,
  t: TFunction,
): Question {
  switch (id) {
    case "width":
      return widthQuestion(answers, t)
    case "letters":
      return lettersQuestion(profile, t)
    case "text": {
      const samples = {
        both: paper(...sizeLines("L")),
        small: paper(...sizeLines("S")),
        none: paper(plainLine("")),
      }
      return {
        title: t("check.text.question"),
        choices: (["both", "small", "none"] as const).map((text) => ({
          title: t(`check.text.${text}`),
          answer: { text },
          sample: samples[text],
        })),
      }
    }
    case "pictures": {
      const samples = {
        raster: paper(bars("raster"), bars("columns")),
        columns: paper(JUNK, bars("columns")),
        none: paper(JUNK),
      }
      return {
        title: t("check.pictures.question"),
        choices: (["raster", "columns", "none"] as const).map((pictures) => ({
          title: t(`check.pictures.${pictures}`),
          answer: { pictures },
          sample: samples[pictures],
        })),
      }
    }
    case "speed": {
      const segments = {
        whole: encodeBands(darkPicture(NARROW), true),
        broken: brokenPicture(),
      }
      return {
        title: t("check.speed.question"),
        choices: (["whole", "broken"] as const).map((speed) => ({
          title: t(`check.speed.${speed}`),
          answer: { speed },
          sample: { segments: segments[speed], widthDots: NARROW, share: 0.4 },
        })),
      }
    }
  }
}
