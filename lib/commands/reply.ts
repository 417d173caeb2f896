import { toHex } from "@/lib/commands/parse"
import { isCommand } from "@/lib/commands/warnings"
import { decodeText } from "@/lib/escpos/code-pages"
import { choiceOf } from "@/lib/escpos/command-spec"
import { type Command, hasFlag } from "@/lib/escpos/command-table"
import { decode } from "@/lib/escpos/decoder"
import { type Message, say } from "@/lib/message"

/** What the start of a reply says, and how many bytes that took. */
type Answer = { messages: Message[]; length: number }

/** Messages by the bits that raise them. */
type Bits = [mask: number, message: Message][]

const offline = say("reply.offline")
const coverOpen = say("reply.coverOpen")
const paperOut = say("reply.paperOut")
const noProblem = say("reply.noProblem")

const STOP_BITS: Bits = [
  [0x04, coverOpen],
  [0x08, say("reply.feedButton")],
  [0x20, paperOut],
  [0x40, say("reply.error")],
]

const ERROR_BITS: Bits = [
  [0x08, say("reply.cutterJam")],
  [0x24, say("reply.error")],
  [0x40, say("reply.tooHot")],
]

function raised(byte: number, bits: Bits): Message[] {
  return bits.filter(([mask]) => byte & mask).map(([, message]) => message)
}

function problems(byte: number, bits: Bits): Message[] {
  const found = raised(byte, bits)
  return found.length > 0 ? found : [noProblem]
}

function paper(isOut: number, isLow: number): Message {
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

/** Whether a byte has the fixed bits of an answer to `DLE EOT`. */
export function isStatusByte(byte: number): boolean {
  return (byte & 0x93) === 0x12
}

function realTimeStatus(n: number, byte: number): Answer | null {
  if (!isStatusByte(byte)) return null
  switch (n) {
    case 1:
      return oneByte(
        byte & 0x08 ? offline : say("reply.online"),
        drawer(byte & 0x04),
      )
    case 2:
      return oneByte(...problems(byte, STOP_BITS))
    case 3:
      return oneByte(...problems(byte, ERROR_BITS))
    case 4:
      return oneByte(paper(byte & 0x60, byte & 0x0c))
    default:
      return null
  }
}

function paperSensor(byte: number): Message {
  return paper(byte & 0x0c, byte & 0x03)
}

function sensorStatus(n: number, byte: number): Answer | null {
  if (byte & 0x90) return null
  if (n === 1) return oneByte(paperSensor(byte))
  return n === 2 ? oneByte(drawer(byte & 0x01)) : null
}

function automaticStatus(reply: Uint8Array): Answer | null {
  const [state, errors, sensors] = reply
  if (reply.length < 4 || (state & 0x93) !== 0x10) return null
  const messages = [
    ...raised(state, [
      [0x08, offline],
      [0x20, coverOpen],
    ]),
    ...raised(errors, ERROR_BITS),
    paperSensor(sensors),
  ]
  return { messages, length: 4 }
}

const FIRST_TEXT_ID = 65

/** A number in one byte, or text between `_` and NUL. */
function printerId(n: number, reply: Uint8Array): Answer | null {
  if (n < FIRST_TEXT_ID) {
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
