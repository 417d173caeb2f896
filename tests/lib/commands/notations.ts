import * as fc from "fast-check"

const CONTROLS = { ESC: 0x1b, GS: 0x1d, FS: 0x1c, DLE: 0x10, EOT: 4, LF: 10 }
const any = fc.nat(255)
const oneOf = fc.constantFrom
const digits = fc.array(fc.integer({ min: 48, max: 57 }), {
  minLength: 12,
  maxLength: 12,
})

/** Commands by name, with parameters as their manuals allow them. */
const KNOWN = [
  ["ESC @"],
  ["LF"],
  ["ESC 2"],
  ["FS ."],
  ["ESC a", oneOf(0, 1, 2, 48, 49, 50)],
  ["ESC E", oneOf(0, 1)],
  ["ESC -", oneOf(0, 1, 2)],
  ["ESC M", oneOf(0, 1, 48, 49)],
  ["ESC !", any],
  ["ESC d", any],
  ["ESC 3", any],
  ["ESC t", any],
  ["ESC c 5", oneOf(0, 1)],
  ["ESC p", oneOf(0, 1, 48, 49), any, any],
  ["GS !", oneOf(0, 1, 16, 17, 34)],
  ["GS L", fc.nat(100), oneOf(0)],
  ["GS V", oneOf(0, 1, 48, 49)],
  ["GS V", oneOf(65, 66), any],
  ["GS k", oneOf(2), digits, oneOf(0)],
  ["GS ( k", oneOf([3, 0, 49, 67]), oneOf(3, 6, 16)],
  ["FS p", oneOf(1, 2), oneOf(0)],
  ["DLE EOT", oneOf(1, 2, 3, 4)],
]

export const knownCommands = fc.array(
  fc.oneof(
    ...KNOWN.map(([name, ...params]) =>
      fc.tuple(...params).map((args) => ({ name, args: args.flat() })),
    ),
  ),
  { minLength: 1, maxLength: 4 },
)

export const bytesOfCommands = (commands) =>
  commands.flatMap(({ name, args }) => [
    ...name.split(" ").map((word) => CONTROLS[word] ?? word.charCodeAt(0)),
    ...args,
  ])

const pair = (byte) => byte.toString(16).padStart(2, "0").toUpperCase()

const each = (write, separator) => (commands) =>
  bytesOfCommands(commands).map(write).join(separator)

const named = (write) => (commands) =>
  commands.flatMap(({ name, args }) => [name, ...args.map(write)]).join(" ")

const escaped = (escape) => (commands) =>
  commands
    .map(({ name, args }) => {
      const [first, ...rest] = bytesOfCommands([{ name, args: [] }])
      const letters = rest.map((byte) =>
        byte > 32 ? String.fromCharCode(byte) : escape(byte),
      )
      return [escape(first), ...letters, ...args.map(escape)].join("")
    })
    .join("")

const hexEscape = (byte) => `\\x${pair(byte)}`
const prefixed = (byte) => `0x${pair(byte)}`

export const NOTATIONS = {
  "0x1B,0x40": each(prefixed, ","),
  "{0x1B, 0x40};": (commands) => `{${each(prefixed, ", ")(commands)}};`,
  "1b40": each((byte) => pair(byte).toLowerCase(), ""),
  "1Bh 40h": each((byte) => `${pair(byte)}h`, " "),
  "Hex 1B 40": (commands) => `Hex ${each(pair, " ")(commands)}`,
  "27,64": (commands) => `[${each(String, ",")(commands)}]`,
  "chr(27)+chr(64)": each((byte) => `chr(${byte})`, "+"),
  "ESC d 3": named(String),
  "ESC d 0x03": named(prefixed),
  "\\x1B\\x40;": (commands) => `${each(hexEscape, "")(commands)};`,
  "\\x1B@": escaped(hexEscape),
  "\\033@": escaped((byte) => `\\${byte.toString(8).padStart(3, "0")}`),
  "b'\\x1b@'": (commands) => `b'${escaped(hexEscape)(commands)}'`,
  "ASCII ESC @ Hex 1B 40 Decimal 27 64": (commands) =>
    `ASCII ${named(String)(commands)} Hex ${each(pair, " ")(commands)} Decimal ${each(String, " ")(commands)}`,
}
