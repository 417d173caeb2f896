import { toHex } from "@/lib/commands/parse"
import { decodeText } from "@/lib/escpos/code-pages"
import { choiceOf } from "@/lib/escpos/command-spec"
import { type Command, hasFlag } from "@/lib/escpos/command-table"
import { decode, isCommand } from "@/lib/escpos/decoder"
import {
  AUTOMATIC_BITS,
  AUTOMATIC_STATUS_BYTES,
  ERROR_BITS,
  isSensorByte,
  isStatusByte,
  PAPER_BITS,
  PRINTER_BITS,
  saysPaperLow,
  SENSOR_BITS,
  startsAutomaticStatus,
  STOP_BITS,
} from "@/lib/escpos/status"
import { type Message, say } from "@/lib/message"

/** What the start of a reply says, and how many bytes that took. */
type Answer = { messages: Message[]; length: number }

/** Messages by the bits that raise them. */
type Bits = [mask: number, message: Message][]

const offline = say("reply.offline")
const coverOpen = say("reply.coverOpen")
const paperOut = say("reply.paperOut")
const noProblem = say("reply.noProblem")

const STOPS: Bits = [
  [STOP_BITS.coverOpen, coverOpen],
  [STOP_BITS.feedButton, say("reply.feedButton")],
  [STOP_BITS.paperOut, paperOut],
  [STOP_BITS.error, say("reply.error")],
]

const ERRORS: Bits = [
  [ERROR_BITS.cutterJam, say("reply.cutterJam")],
  [ERROR_BITS.error, say("reply.error")],
  [ERROR_BITS.tooHot, say("reply.tooHot")],
]

function raised(byte: number, bits: Bits): Message[] {
  return bits.filter(([mask]) => byte & mask).map(([, message]) => message)
}

function problems(byte: number, bits: Bits): Message[] {
  const found = raised(byte, bits)
  return found.length > 0 ? found : [noProblem]
}

function paper(isOut: number, isLow: number | boolean): Message {
  if (isOut) return paperOut
  return isLow ? say("reply.paperLow") : say("reply.paperPresent")
}

// Which level means open depends on the drawer.
function drawer(isHigh: number): Message {
  return isHigh ? say("reply.drawerHigh") : say("reply.drawerLow")
}

function oneByte(...messages: Message[]): Answer {
  return { messages, length: 1 }
}

function realTimeStatus(n: number, byte: number): Answer | null {
  if (!isStatusByte(byte)) return null
  switch (n) {
    case 1:
      return oneByte(
        byte & PRINTER_BITS.offline ? offline : say("reply.online"),
        drawer(byte & PRINTER_BITS.drawerHigh),
      )
    case 2:
      return oneByte(...problems(byte, STOPS))
    case 3:
      return oneByte(...problems(byte, ERRORS))
    case 4:
      return oneByte(paper(byte & PAPER_BITS.out, saysPaperLow(byte)))
    default:
      return null
  }
}

function paperSensor(byte: number): Message {
  return paper(byte & SENSOR_BITS.paperOut, byte & SENSOR_BITS.paperLow)
}

function sensorStatus(n: number, byte: number): Answer | null {
  if (!isSensorByte(byte)) return null
  if (n === 1) return oneByte(paperSensor(byte))
  return n === 2 ? oneByte(drawer(byte & SENSOR_BITS.drawerHigh)) : null
}

function automaticStatus(reply: Uint8Array): Answer | null {
  const [state, errors, sensors] = reply
  if (reply.length < AUTOMATIC_STATUS_BYTES || !startsAutomaticStatus(state))
    return null
  const messages = [
    ...raised(state, [
      [AUTOMATIC_BITS.offline, offline],
      [AUTOMATIC_BITS.coverOpen, coverOpen],
    ]),
    ...raised(errors, ERRORS),
    paperSensor(sensors),
  ]
  return { messages, length: AUTOMATIC_STATUS_BYTES }
}

const LAST_ONE_BYTE_ID = 3

/** A number in one byte, or text between `_` and NUL. */
function printerId(n: number, reply: Uint8Array): Answer | null {
  if (choiceOf(n) <= LAST_ONE_BYTE_ID) {
    return oneByte(say("reply.info", { text: toHex([reply[0]]) }))
  }
  const nul = reply.indexOf(0)
  if (reply[0] !== 0x5f || nul < 0) return null
  const text = decodeText(reply.subarray(1, nul), 437)
  return { messages: [say("reply.info", { text })], length: nul + 1 }
}

function answerTo({ id, args }: Command, reply: Uint8Array): Answer | null {
  switch (id) {
    case "status":
      return realTimeStatus(args[0], reply[0])
    case "sensorStatus":
      return sensorStatus(choiceOf(args[0]), reply[0])
    case "paperStatus":
      return sensorStatus(1, reply[0])
    case "drawerStatus":
      return sensorStatus(2, reply[0])
    case "automaticStatus":
      return automaticStatus(reply)
    case "statusNow":
      return args[0] === 1 ? automaticStatus(reply) : null
    case "printerId":
      return printerId(args[0], reply)
    default:
      return null
  }
}

/** The commands among the bytes that a printer answers. */
export function queriesIn(bytes: Uint8Array): Command[] {
  return decode(bytes)
    .filter(isCommand)
    .filter((command) => hasFlag(command, "reply"))
}

/**
 * Matches a reply to the queries that were sent, in order. From the first byte
 * that does not fit, the rest is given as hex. Silence gives no messages.
 */
export function explainReply(sent: Uint8Array, reply: Uint8Array): Message[] {
  const messages: Message[] = []
  let rest = reply
  for (const query of queriesIn(sent)) {
    const answer = rest.length > 0 && answerTo(query, rest)
    if (!answer) break
    messages.push(...answer.messages)
    rest = rest.subarray(answer.length)
  }
  if (rest.length > 0) messages.push(say("reply.unknown", { hex: toHex(rest) }))
  return messages
}
