import * as fc from "fast-check"

import { androidField } from "@/tests/support/fake-text-input"
import { load, phone } from "@/tests/support/phone"
import {
  control,
  controls,
  fire,
  happen,
  launchConnected,
  linesOf,
  views,
  wait,
} from "@/tests/support/phone-app"

const TEXT = "Text to print"
const MOVES = [
  ...["paste", "paste", "type", "type", "undo", "undo", "print"],
  ...["clear", "saved", "tapField", "addBelow", "preview"],
]

/** Just slower than a double tap. */
async function press(name: string | RegExp) {
  await fire(control(name), "press")
  await wait(550)
}

const isEnabled = (name: string) =>
  controls(name).length > 0 && !control(name).props.accessibilityState.disabled

const earlierTexts = () => controls(/, \d+ lines?$/)

/**
 * A shopkeeper taps at random. Each piece of typing and each paste is a word of its
 * own, so the paper and the field tell where every one of them went.
 */
export async function tapAtRandom(seed: number, taps: number) {
  const printer = await launchConnected()
  await happen(() => load("@/store/saved-texts").saveText("Menu", "Saved"))
  const field = androidField(TEXT)
  const typed: string[] = []
  const printed = new Set<string>()
  /** The pastes that the user meant to join to what was there. */
  const joined = new Set<string>()
  let isEditing = false
  let lastPaste = ""

  const moves = {
    async paste(word) {
      phone.system.clipboard = lastPaste = `P${word} `
      if (isEditing) joined.add(lastPaste.trim())
      await press("Paste")
    },
    async type(word) {
      await field.tapAt(field.text().length)
      await field.press(` T${word} `)
      typed.push(`T${word}`)
      isEditing = true
    },
    tapField: () => field.tapAt(field.text().length),
    async addBelow() {
      if (controls("Add below instead").length === 0) return
      joined.add(lastPaste.trim())
      await press("Add below instead")
    },
    async undo(_, pick) {
      if (!isEnabled("Undo")) return
      await press("Undo")
      const choices = earlierTexts()
      if (choices.length > 0) await pressChoice(pick % choices.length)
      isEditing = false
    },
    async clear() {
      if (isEnabled("Clear")) await press("Clear")
      isEditing = false
    },
    async preview() {
      if (isEnabled("Preview")) await press("Preview")
      isEditing = false
    },
    async saved() {
      await press("Saved")
      await press("Menu, Saved")
      lastPaste = ""
      isEditing = false
    },
    async print() {
      if (!isEnabled("Print 1 copy")) return
      await press("Print 1 copy")
      await wait(1500)
      isEditing = false
      const words = linesOf(printer).join(" ").split(/\s+/).filter(Boolean)
      printer.tearOff()
      expect(words).toEqual(field.text().trim().split(/\s+/))
      for (const word of words) printed.add(word)
      const unasked = words.filter(
        (word) => word[0] === "P" && !joined.has(word),
      )
      expect(unasked.slice(1)).toEqual([])
    },
  }

  const script = fc.sample(fc.tuple(fc.constantFrom(...MOVES), fc.nat()), {
    seed,
    numRuns: taps,
    unbiased: true,
  })
  for (const [index, [move, pick]] of script.entries())
    await moves[move](letters(index), pick)

  // One more key makes Undo list everything that it can bring back.
  await moves.type("end")
  const reachable = [field.text()]
  if (isEnabled("Undo")) {
    await press("Undo")
    // The first choice is a step too, and can push a printed text off the list.
    for (let index = 0; index < earlierTexts().length; index++) {
      await pressChoice(index)
      reachable.push(field.text())
      await press("Undo")
      await press("Undo")
    }
  }
  const found = new Set(reachable.join(" ").split(/\s+/))
  expect(printed.size).toBeGreaterThan(0)
  expect(
    typed.filter((word) => !printed.has(word) && !found.has(word)),
  ).toEqual([])
}

async function pressChoice(index: number) {
  const [sheet] = views("Modal")
  const rows = sheet.findAll(
    ({ type, props }) =>
      typeof type === "string" &&
      /, \d+ lines?$/.test(props.accessibilityLabel),
  )
  await fire(rows[index], "press")
  await wait(550)
}

/** Digits could be read as a bill. */
function letters(index: number): string {
  return String(index).replace(/\d/g, (digit) => "abcdefghij"[Number(digit)])
}
