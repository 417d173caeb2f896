import {
  argIn,
  BY_MAKER,
  choiceOf,
  choicesUpTo,
  command,
  type CommandSpec,
  COUNTED,
  dots,
  effect,
  named,
  onOrOff,
  query,
  setting,
  wordAt,
} from "@/lib/escpos/command-spec"
import { type Message, say } from "@/lib/message"

const feed = say("name.feed")
const feedBack = say("name.feedBack")
const density = say("name.density")
const fullCut = say("meaning.fullCut")
const partialCut = say("meaning.partialCut")
const beep = say("meaning.beep")
const selfTest = say("meaning.selfTest")
const askStatus = say("meaning.askStatus")
const askPaper = say("meaning.askPaper")
const askDrawer = say("meaning.askDrawer")
const otherSetting = say("meaning.otherSetting")
const storedSetting = say("meaning.storedSetting")
const macro = say("meaning.macro")
const nextLabel = say("meaning.nextLabel")

function lines(count: number): Message {
  return say("value.lines", { count })
}

function drawer(m: number, ms: number): Message {
  return say("meaning.drawer", { pin: m & 1 ? 5 : 2, ms })
}

function paddingLength(bytes: Uint8Array, at: number): number {
  let end = at
  while (end < bytes.length && bytes[end] === 0) end++
  return end - at
}

/**
 * Some forms of `GS V m` feed the paper to the blade, and some wait until later
 * printing brings it there. Null is for those that cut at once.
 */
export function cutKind(m: number): "feeds" | "waits" | null {
  if ([65, 66, 103, 104].includes(m)) return "feeds"
  return m === 97 || m === 98 ? "waits" : null
}

function isUnlistedCut([m]: Uint8Array): boolean {
  return choiceOf(m) > 1 && !cutKind(m)
}

function cutMeaning(args: Uint8Array): Message {
  const [m] = args
  if (isUnlistedCut(args)) return say("meaning.unknown")
  if (!cutKind(m)) return choiceOf(m) === 0 ? fullCut : partialCut
  return say("pair", {
    first:
      cutKind(m) === "feeds"
        ? say("meaning.feedToBlade")
        : say("meaning.atBlade"),
    second: m & 1 ? fullCut : partialCut,
  })
}

function printControlMeaning([, , fn, m]: Uint8Array): Message {
  if (m === undefined) return otherSetting
  // Density is signed: 250 to 255 are lighter than normal.
  if (fn === 49) return named(density, m > 127 ? m - 256 : m)
  return fn === 50 ? named(say("name.speed"), choiceOf(m)) : otherSetting
}

const readsSetup = argIn(2, 4, 6, 12, 14, 16, 50)

function setupMeaning(args: Uint8Array): Message {
  const [, , fn, item] = args
  if (readsSetup(args)) return say("meaning.askInfo")
  if (fn !== 5 || item !== 5) return storedSetting
  const level = wordAt(args, 4)
  return named(
    storedSetting,
    named(density, level > 0x7fff ? level - 0x10000 : level),
  )
}

const readsMemory = argIn(3, 2, 3, 4, 5, 50, 51, 52, 53)

const readsLogos = argIn(2, 61)

/** Every function of these families gives its length, so it can be skipped. */
function otherFunction(prefix: string): CommandSpec {
  return command(prefix, "fn pL pH", otherSetting, {
    ...BY_MAKER,
    data: (bytes, at) => wordAt(bytes, at + 1),
  })
}

/** Paper movement, the cutter, the drawer, set-up and status. */
export const DEVICE_COMMANDS = {
  padding: command("NUL", "", say("meaning.ignored"), { data: paddingLength }),
  initialize: command("ESC @", "", say("meaning.initialize")),
  lineFeed: command("LF", "", say("meaning.lineFeed")),
  carriageReturn: command("CR", "", say("meaning.carriageReturn")),
  formFeed: command("FF", "", nextLabel),
  feedToLabel: command("GS FF", "", nextLabel),
  feedLines: command("ESC d", "n", ([n]) => named(feed, lines(n))),
  feedRows: command("ESC J", "n", ([n]) => named(feed, dots(n))),
  reverseLines: command("ESC e", "n", ([n]) => named(feedBack, lines(n))),
  reverseRows: command("ESC K", "n", ([n]) => named(feedBack, dots(n))),

  cut: command("GS V", "m", cutMeaning, {
    data: (bytes, at) => (cutKind(bytes[at]) ? 1 : 0),
    outOfRange: isUnlistedCut,
    setting: ([m]) => cutKind(m) === "waits",
  }),
  onePointCut: command("ESC i", "", partialCut),
  threePointCut: command("ESC m", "", partialCut),

  drawer: effect(
    "ESC p",
    "m t1 t2",
    ([m, t1]) => drawer(m, t1 * 2),
    choicesUpTo(1),
  ),
  drawerNow: effect("DLE DC4 SOH", "m t", ([m, t]) => drawer(m, t * 100)),
  bell: effect("BEL", "", beep, BY_MAKER),
  beep: effect("ESC B", "n t", ([n]) => named(beep, `${n}×`), BY_MAKER),
  beepAndFlash: effect("ESC C", "m t n", beep, BY_MAKER),
  beeper: effect("ESC ( A", "pL pH", beep, { ...COUNTED, ...BY_MAKER }),
  beepNow: effect("DLE DC4 ETX", "a n r t1 t2", beep, {
    ...BY_MAKER,
    reply: true,
  }),
  selfTest: effect("DC2 T", "", selfTest, BY_MAKER),
  testPrint: effect("GS ( A", "pL pH", selfTest, { ...COUNTED, ...BY_MAKER }),

  // The low five bits count steps of 5%, from 50%.
  density: setting(
    "DC2 #",
    "n",
    ([n]) => named(density, `${50 + (n & 0x1f) * 5}%`),
    BY_MAKER,
  ),
  heating: setting(
    "ESC 7",
    "n1 n2 n3",
    ([, time]) => named(say("name.heating"), `${time * 10} µs`),
    BY_MAKER,
  ),
  printControl: setting("GS ( K", "pL pH", printControlMeaning, {
    ...COUNTED,
    ...BY_MAKER,
  }),
  setup: command("GS ( E", "pL pH", setupMeaning, {
    ...COUNTED,
    permanent: (args) => !readsSetup(args),
    reply: (args) => readsSetup(args) || args[2] === 1,
  }),
  userMemory: command(
    "GS ( C",
    "pL pH",
    (args) => (readsMemory(args) ? say("meaning.askInfo") : storedSetting),
    {
      ...COUNTED,
      permanent: (args) => !readsMemory(args),
      reply: readsMemory,
    },
  ),
  saveSettings: command("GS ( M", "pL pH", storedSetting, {
    ...COUNTED,
    permanent: (args) => choiceOf(args[2]) !== 2,
  }),
  slipLogos: command(
    "FS ( E",
    "pL pH",
    (args) => (readsLogos(args) ? say("meaning.askInfo") : storedSetting),
    {
      ...COUNTED,
      permanent: argIn(2, 60, 62, 63, 64, 65),
      reply: readsLogos,
    },
  ),
  writeMemory: command("FS g 1", "m a1 a2 a3 a4 nL nH", storedSetting, {
    permanent: true,
    data: (bytes, at) => wordAt(bytes, at + 5),
  }),
  resetCounter: command("GS g 0", "m nL nH", storedSetting, {
    permanent: true,
  }),
  selectDevice: command("ESC =", "n", otherSetting),
  sleep: command("ESC 8", "n1 n2", otherSetting, BY_MAKER),
  paperEndSignal: setting("ESC c 3", "n", otherSetting),
  paperEndStop: setting("ESC c 4", "n", otherSetting),
  panelButtons: setting("ESC c 5", "n", otherSetting),
  oneDirection: setting("ESC U", "n", otherSetting),
  defineMacro: command("GS :", "", macro),
  runMacro: effect("GS ^", "r t m", macro),
  recover: command("DLE ENQ", "n", say("meaning.recover"), choicesUpTo(3)),
  powerOff: query("DLE DC4 STX", "a b", say("meaning.powerOff")),
  clearBuffers: query(
    "DLE DC4 BS",
    "d1 d2 d3 d4 d5 d6 d7",
    say("meaning.recover"),
  ),

  status: query("DLE EOT", "n", ([n]) => (n === 4 ? askPaper : askStatus), {
    data: (bytes, at) => ([7, 8, 18].includes(bytes[at]) ? 1 : 0),
    outOfRange: ([n]) => ![1, 2, 3, 4, 5, 7, 8, 18].includes(n),
  }),
  statusNow: query("DLE DC4 BEL", "m", askStatus),
  sensorStatus: query(
    "GS r",
    "n",
    ([n]) => (choiceOf(n) === 2 ? askDrawer : askPaper),
    choicesUpTo(4),
  ),
  paperStatus: query("ESC v", "", askPaper),
  drawerStatus: query("ESC u", "n", askDrawer),
  automaticStatus: setting(
    "GS a",
    "n",
    ([n]) => named(say("name.automaticStatus"), onOrOff(n)),
    { reply: ([n]) => n !== 0 },
  ),
  printerId: query("GS I", "n", say("meaning.askInfo")),
  response: query("GS ( H", "pL pH", askStatus, COUNTED),
  readMemory: query("FS g 2", "m a1 a2 a3 a4 nL nH", say("meaning.askInfo")),
  readCounter: query("GS g 2", "m nL nH", say("meaning.askInfo")),

  otherEscFunction: otherFunction("ESC ("),
  otherFsFunction: otherFunction("FS ("),
  otherGsFunction: otherFunction("GS ("),
}
