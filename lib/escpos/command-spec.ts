import { spell } from "@/lib/escpos/control-codes"
import { type Message, say } from "@/lib/message"

/**
 * - `setting`: `ESC @` undoes it.
 * - `permanent`: it writes memory that outlasts switching off.
 * - `reply`: the printer answers it.
 * - `effect`: it prints a code or a stored picture, or does what leaves no ink.
 * - `outOfRange`: a parameter has a value that the manuals do not list.
 * - `byMaker`: only some makers' printers know it, or they read it differently.
 */
export type Flag =
  "byMaker" | "setting" | "permanent" | "reply" | "effect" | "outOfRange"

/** `args` is always every byte of a complete command after its prefix. */
export type FromArgs<T> = (args: Uint8Array) => T

/**
 * How many bytes follow the fixed parameters, which start at `at` and are all
 * present. Where the bytes run out, it is the least that could follow.
 */
export type DataLength = (bytes: Uint8Array, at: number) => number

export type CommandSpec = {
  prefix: readonly number[]
  /** The fixed parameters, one byte each, as manuals name them. */
  params: readonly string[]
  data?: DataLength
  flags: Partial<Record<Flag, true | FromArgs<boolean>>>
  meaning: Message | FromArgs<Message>
}

type Details = Pick<CommandSpec, "data"> & CommandSpec["flags"]

export function command(
  prefix: string,
  params: string,
  meaning: CommandSpec["meaning"],
  { data, ...flags }: Details = {},
): CommandSpec {
  return {
    prefix: spell(prefix),
    params: params ? params.split(" ") : [],
    data,
    flags,
    meaning,
  }
}

function flagged(flag: Flag): typeof command {
  return (prefix, params, meaning, details) =>
    command(prefix, params, meaning, { [flag]: true, ...details })
}

export const setting = flagged("setting")
export const query = flagged("reply")
export const effect = flagged("effect")

/** A two-byte number, low byte first. Bytes past the end count as 0. */
export function wordAt(bytes: Uint8Array, at: number): number {
  return (bytes[at] ?? 0) + (bytes[at + 1] ?? 0) * 256
}

/** Printers take a small choice as a number or as its digit: 1 or "1". */
export function choiceOf(byte: number): number {
  return byte >= 0x30 && byte <= 0x39 ? byte - 0x30 : byte
}

export const BY_MAKER = { byMaker: true } as const

/** The data of the `GS (` family, whose length is in pL and pH. */
export const COUNTED = { data: wordAt }

/** The bytes from `from` up to and including the next NUL. */
export function lengthToNul(bytes: Uint8Array, from: number): number {
  const nul = bytes.indexOf(0, from)
  return Math.max(from, nul < 0 ? bytes.length : nul) + 1 - from
}

/** The length of `count` blocks from `from`, each measured by `lengthAt`. */
export function lengthOfBlocks(
  from: number,
  count: number,
  lengthAt: (at: number) => number,
): number {
  let at = from
  for (let block = 0; block < count; block++) at += lengthAt(at)
  return at - from
}

/** Whether the byte at `index` is one of `values`. */
export function argIn(index: number, ...values: number[]): FromArgs<boolean> {
  return (args) => values.includes(args[index])
}

/** For a command whose first parameter is a choice from 0 to `last`. */
export function choicesUpTo(last: number): Details {
  return { outOfRange: ([n]) => choiceOf(n) > last }
}

export function named(
  name: Message,
  value: string | number | Message,
): Message {
  return say("named", { name, value })
}

export function onOrOff(isOn: number | boolean): Message {
  return isOn ? say("value.on") : say("value.off")
}

export function dots(count: number): Message {
  return say("value.dots", { count })
}

export function switched(name: Message): FromArgs<Message> {
  return ([n]) => named(name, onOrOff(n & 1))
}

export function numbered(name: Message): FromArgs<Message> {
  return ([n]) => named(name, n)
}

/** For a length in dots, given in one byte or two. */
export function measured(name: Message): FromArgs<Message> {
  return (args) => named(name, dots(wordAt(args, 0)))
}

export function chosen(
  name: Message,
  choices: (string | Message)[],
): FromArgs<Message> {
  return ([n]) => named(name, choices[choiceOf(n)] ?? n)
}
