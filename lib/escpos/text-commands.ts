import { pageOfTable } from "@/lib/escpos/code-pages"
import {
  BY_MAKER,
  choiceOf,
  choicesUpTo,
  chosen,
  command,
  COUNTED,
  lengthOfBlocks,
  measured,
  named,
  numbered,
  onOrOff,
  setting,
  switched,
} from "@/lib/escpos/command-spec"
import { type Message, say } from "@/lib/message"

export type Magnification = { width: number; height: number }

/** Reads the n of `GS !`. */
export function readTextSize(n: number): Magnification {
  return { width: ((n >> 4) & 7) + 1, height: (n & 7) + 1 }
}

type PrintMode = Magnification & {
  fontB: boolean
  bold: boolean
  underline: boolean
}

/** Reads the n of `ESC !`. */
export function readPrintMode(n: number): PrintMode {
  return {
    fontB: (n & 0x01) !== 0,
    bold: (n & 0x08) !== 0,
    height: n & 0x10 ? 2 : 1,
    width: n & 0x20 ? 2 : 1,
    underline: (n & 0x80) !== 0,
  }
}

function printModeMeaning([n]: Uint8Array): Message {
  const { width, height, fontB, bold, underline } = readPrintMode(n)
  const styles = [
    fontB && named(say("name.font"), "B"),
    bold && say("name.bold"),
    underline && say("name.underline"),
  ]
  return styles.reduce<Message>(
    (first, second) => (second ? say("pair", { first, second }) : first),
    say("meaning.textSize", { width, height }),
  )
}

function codeTableMeaning([table]: Uint8Array): Message {
  const page = pageOfTable(table)
  return page
    ? say("meaning.knownCodeTable", { table, page })
    : say("meaning.codeTable", { table })
}

const MOST_TAB_STOPS = 32

/** The list ends with the first column that does not rise, usually NUL. */
function tabStopsLength(bytes: Uint8Array, at: number): number {
  for (let count = 0, last = 0; count < MOST_TAB_STOPS; count++) {
    const column = bytes[at + count] ?? 0
    if (column <= last) return count + 1
    last = column
  }
  return MOST_TAB_STOPS
}

const otherStyle = say("meaning.otherStyle")
const position = say("meaning.position")
const ownCharacters = say("meaning.ownCharacters")
const chinese = say("meaning.chinese")
const pageMode = say("meaning.pageMode")

/** Styles, spacing, margins and character sets. */
export const TEXT_COMMANDS = {
  printMode: setting("ESC !", "n", printModeMeaning),
  textSize: setting(
    "GS !",
    "n",
    ([n]) => say("meaning.textSize", readTextSize(n)),
    { outOfRange: ([n]) => (n & 0x88) !== 0 },
  ),
  bold: setting("ESC E", "n", switched(say("name.bold"))),
  doubleStrike: setting("ESC G", "n", switched(say("name.bold"))),
  underline: setting(
    "ESC -",
    "n",
    ([n]) => named(say("name.underline"), onOrOff(choiceOf(n))),
    choicesUpTo(2),
  ),
  inverse: setting("GS B", "n", switched(say("name.inverse"))),
  upsideDown: setting("ESC {", "n", switched(say("name.upsideDown"))),
  rotate: setting(
    "ESC V",
    "n",
    ([n]) => named(say("name.rotate"), onOrOff(choiceOf(n))),
    choicesUpTo(2),
  ),
  font: setting(
    "ESC M",
    "n",
    chosen(say("name.font"), ["A", "B", "C", "D", "E"]),
    { outOfRange: ([n]) => choiceOf(n) > 4 && n !== 97 && n !== 98 },
  ),
  smoothing: setting("GS b", "n", otherStyle),
  colour: setting("ESC r", "n", otherStyle),
  wideLine: setting("ESC SO", "", otherStyle, BY_MAKER),
  wideLineOff: setting("ESC DC4", "", otherStyle, BY_MAKER),
  characterEffects: setting("GS ( N", "pL pH", otherStyle, {
    ...COUNTED,
    ...BY_MAKER,
  }),

  align: setting(
    "ESC a",
    "n",
    chosen(say("name.align"), [
      say("value.left"),
      say("value.center"),
      say("value.right"),
    ]),
    choicesUpTo(2),
  ),
  characterSpacing: setting(
    "ESC SP",
    "n",
    measured(say("name.characterSpacing")),
  ),
  defaultLineSpacing: command(
    "ESC 2",
    "",
    named(say("name.lineSpacing"), say("value.normal")),
  ),
  lineSpacing: setting("ESC 3", "n", measured(say("name.lineSpacing"))),
  leftMargin: setting("GS L", "nL nH", measured(say("name.leftMargin"))),
  printWidth: setting("GS W", "nL nH", measured(say("name.printWidth"))),
  motionUnits: setting("GS P", "x y", say("meaning.otherSetting")),
  tab: command("HT", "", say("meaning.tab")),
  tabStops: setting("ESC D", "", say("meaning.tabStops"), {
    data: tabStopsLength,
  }),
  moveTo: command("ESC $", "nL nH", position),
  moveBy: command("ESC \\", "nL nH", position),
  returnHome: command("ESC <", "", position),
  lineStart: command("GS T", "n", position, choicesUpTo(1)),

  codeTable: setting("ESC t", "n", codeTableMeaning, BY_MAKER),
  country: setting("ESC R", "n", numbered(say("name.country"))),
  useOwnCharacters: setting("ESC %", "n", ownCharacters),
  defineCharacters: setting("ESC &", "y c1 c2", ownCharacters, {
    data: (bytes, at) =>
      lengthOfBlocks(
        at + 3,
        bytes[at + 2] - bytes[at + 1] + 1,
        (block) => 1 + bytes[at] * (bytes[block] ?? 0),
      ),
  }),
  forgetCharacter: command("ESC ?", "n", ownCharacters),

  chineseOn: setting("FS &", "", named(say("name.chinese"), onOrOff(true))),
  chineseOff: setting("FS .", "", named(say("name.chinese"), onOrOff(false))),
  chinesePrintMode: setting("FS !", "n", chinese),
  chineseUnderline: setting("FS -", "n", chinese, choicesUpTo(2)),
  chineseSpacing: setting("FS S", "n1 n2", chinese),
  chineseQuadruple: setting("FS W", "n", chinese),
  chineseCodeSystem: setting("FS C", "n", chinese),
  chineseEncoding: setting("ESC 9", "n", chinese, BY_MAKER),
  defineChinese: setting("FS 2", "c1 c2", ownCharacters, { data: () => 72 }),

  pageMode: setting("ESC L", "", pageMode),
  standardMode: command("ESC S", "", pageMode),
  pageDirection: setting("ESC T", "n", pageMode, choicesUpTo(3)),
  pageArea: setting("ESC W", "xL xH yL yH dxL dxH dyL dyH", pageMode),
  pageMoveTo: command("GS $", "nL nH", pageMode),
  pageMoveBy: command("GS \\", "nL nH", pageMode),
  printPage: command("ESC FF", "", pageMode),
  cancelPage: command("CAN", "", pageMode),
}
