import * as fc from "fast-check"

import { drawerOpenings, linesOn } from "@/tests/support/printer-rig-slips"
import { openShop } from "@/tests/support/shop"

// A shopkeeper who knows only what the app says and what comes out of the printer.
// Every line of a slip carries its sale, its body and its line, and the heading has
// its number and copy, so the paper alone tells which slips are whole.

const stop = fc.record({
  kind: fc.constantFrom(
    "paper",
    "paper",
    "noPaper",
    "cover",
    "link",
    "cancel",
    "kill",
    "none",
  ),
  /** How far into the attempt, in percent of the whole sale's paper. */
  at: fc.nat(105),
  /** Where the shopkeeper goes on from. */
  from: fc.constantFrom("sheet", "sheet", "history", "print", "relaunch"),
  takes: fc.constantFrom("rest", "rest", "rest", "reprint", "alone"),
  pick: fc.nat(50),
})

const sale = fc.record({
  bodies: fc.integer({ min: 1, max: 4 }),
  lines: fc.constantFrom(1, 3, 12),
  copies: fc.integer({ min: 1, max: 3 }),
  numberEachCopy: fc.boolean(),
  stops: fc.array(stop, { minLength: 1, maxLength: 4 }),
})

const day = fc.record({
  traits: fc.record({
    model: fc.constantFrom(
      "cheap",
      "tired",
      "good",
      "chatty",
      "basic",
      "eager",
      "ahead",
    ),
    atRollChange: fc.constantFrom("keeps", "drops"),
  }),
  settings: fc.record({
    feedLines: fc.constantFrom(0, 1, 4),
    cutAtEnd: fc.boolean(),
  }),
  sales: fc.array(sale, { minLength: 2, maxLength: 3 }),
})

export const daysOf = (seed: number, numRuns: number) =>
  fc.sample(day, { seed, numRuns })

const range = (length: number) => Array.from({ length }, (_, at) => at)

async function serve(
  shop,
  tag: string,
  firstNumber: number,
  order,
): Promise<number> {
  const { printer } = shop
  const { bodies, lines, copies, numberEachCopy } = order
  const bodyLines = (body: number) =>
    range(lines).map((line) => `${tag}${body}-${line}`)
  const text = range(bodies)
    .map((body) => bodyLines(body).join("\n"))
    .join("\n--cut--\n")
  const slips = range(bodies * copies).map((place) => {
    const body = Math.floor(place / copies)
    const number = firstNumber + (numberEachCopy ? place : body)
    return [`No${number}c${(place % copies) + 1}`, ...bodyLines(body)]
  })
  const rows = slips.length * (lines + 3) * 30

  /** How many of each slip are on the counter, and how many the shopkeeper has asked for. */
  const kept = slips.map(() => 0)
  const wanted = slips.map(() => 1)
  /** What came out in the last attempt that printed anything. */
  let fresh: number[] = []
  const thrownAway = new Set<number>()
  let kicks = 0

  /** Takes the paper. A slip that is cut short, or is on two rolls, is never whole. */
  function tearOff(): number[] {
    const paper = linesOn(printer)
    const whole = paper.flatMap((_, at) => {
      const place = slips.findIndex((slip) =>
        slip.every((line, step) => paper[at + step] === line),
      )
      return place < 0 ? [] : place
    })
    for (const place of whole) kept[place]++
    kicks += drawerOpenings(printer)
    printer.tearOff()
    return whole
  }

  async function attempt(tap: () => unknown, { kind, at }): Promise<void> {
    await shop.connect()
    const stopsAt = Math.floor((rows * at) / 100)
    let moved = 0
    let isDue = false
    let hasEnded = false
    printer.onPiece = (piece) =>
      void (isDue ||= (moved += piece.rows) >= stopsAt)
    if (kind === "noPaper") printer.setPaperOut(true)
    if (kind === "paper") printer.endPaperAfterRows(stopsAt)

    const job = Promise.resolve(tap()).then(() => (hasEnded = true))
    await shop.until(() => isDue || hasEnded)
    const strikes = !hasEnded
    if (strikes && kind === "cover") printer.setCoverOpen(true)
    if (strikes && kind === "link") printer.drop()
    if (strikes && kind === "cancel") shop.cancel()
    if (strikes && kind === "kill") await shop.restart()
    else await shop.run(job)
    await shop.wait(1000)

    // The printer is put right, and finishes what it holds.
    await shop.run(printer.idle())
    const onOldRoll = kind === "paper" ? tearOff() : []
    printer.endPaperAfterRows(Infinity)
    printer.setPaperOut(false)
    printer.setCoverOpen(false)
    await shop.run(printer.idle())
    fresh = [...onOldRoll, ...tearOff()]
    thrownAway.clear()
  }

  /** Does as the notes say. Returns the name of a slip that is to be checked and is whole. */
  function obey(notes: string[]): string | undefined {
    for (const note of notes) {
      const [, name, nth, verdict] =
        /^(The slip|\w+ (\d+) of \d+).* (is|may be) incomplete/.exec(note) ?? []
      const place = Number(nth ?? 1) - 1
      if (!name || !fresh.includes(place) || thrownAway.has(place)) continue
      if (verdict === "may be") return name
      thrownAway.add(place)
      kept[place]--
    }
  }

  const stops = [...order.stops]
  let next = stops.shift()
  await shop.change({ copies, numberEachCopy })
  await attempt(() => shop.tapPrint(text), next)

  for (let turn = 0; ; turn++) {
    if (turn > 12) throw new Error("The sale never ends")
    const { from, takes, pick } = next
    next = stops.shift() ?? {
      kind: "none",
      at: 0,
      from: "sheet",
      takes: "rest",
      pick: 0,
    }
    if (from === "relaunch") await shop.restart()
    const ofSale = (await shop.entries()).flatMap((entry, index) =>
      entry.content === text ? index : [],
    )
    const opened = await shop.open(
      from === "history" ? ofSale[pick % ofSale.length] : -1,
    )
    const isShort = () => kept.some((count, place) => count < wanted[place])

    if (from !== "sheet") shop.closeSheet()
    if (
      from === "print" &&
      opened.notes.some((note) => / sent: |incomplete/.test(note))
    ) {
      await shop.settle(shop.tapPrint(text))
      expect(shop.sheet().title).toBe("This print is not finished")
    }
    const sheet = shop.sheet()
    const { offers } = sheet ?? opened
    const notes = sheet?.lines ?? opened.notes
    const take = (name) => () =>
      shop.take(name, sheet ? undefined : opened.options)
    const isOffered = (name: RegExp) => offers.some((offer) => name.test(offer))
    const whole = obey(notes)
    /** A reprint that never starts is dropped, and asks for nothing. */
    async function repeat(places: number[], tap: () => unknown): Promise<void> {
      const more = places.map((place) =>
        Math.max(wanted[place], kept[place] + 1),
      )
      let hasStarted = false
      printer.onWrite = (bytes) =>
        void (hasStarted ||= /No\d/.test(String.fromCharCode(...bytes)))
      await attempt(tap, next)
      // A stop can come between the app's note of a slip and its first byte.
      const doubts = (await shop.open(-1)).notes.join()
      hasStarted ||= /incomplete/.test(doubts) && doubts !== opened.notes.join()
      if (hasStarted) places.forEach((place, at) => (wanted[place] = more[at]))
    }

    if (whole) {
      await attempt(take(`^${whole} is whole`), next)
    } else if (isOffered(/^Send the after-job/)) {
      if (kicks > 0) break
      await attempt(take("^Send the after-job"), next)
    } else if (takes === "reprint" && isOffered(/^Reprint/)) {
      await repeat(opened.entry.places, take("^Reprint"))
    } else if (
      takes === "alone" &&
      !notes.some((note) => /incomplete/.test(note))
    ) {
      const place = pick % slips.length
      shop.closeSheet()
      await repeat([place], () => shop.printAlone(opened.entry, place))
    } else if (isOffered(/^Print the remaining/)) {
      await attempt(take("^Print the remaining"), next)
    } else if (from === "print" && isShort() && !sheet) {
      await attempt(() => shop.tapPrint(text), next)
    } else if (isShort() && isOffered(/^Reprint/)) {
      await attempt(take("^Reprint"), next)
    } else {
      break
    }
  }

  shop.closeSheet()
  expect({ tag, kept, kicks }).toEqual({ tag, kept: wanted, kicks: 1 })
  return bodies * (numberEachCopy ? copies : 1)
}

/** Fails unless the shop ends with each slip as often as it asked, under the right number. */
export async function playDay({ traits, settings, sales }): Promise<void> {
  const shop = await openShop({
    traits,
    settings: { ...settings, defaultText: "No{no}c{copy}" },
    hasDrawer: true,
  })
  let number = 1
  for (const [index, order] of sales.entries())
    number += await serve(shop, "ABC"[index], number, order)
  expect(shop.printer.lostBytes()).toBe(0)
}
