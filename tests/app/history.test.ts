import { halfBlack } from "@/tests/support/fake-images"
import { load, phone, START } from "@/tests/support/phone"
import {
  controls,
  expectText,
  historyRows,
  launch,
  launchConnected,
  linesOf,
  paperOf,
  tap,
  type,
  wait,
} from "@/tests/support/phone-app"
import {
  DAY_MS,
  HOUR_MS,
  keptImages,
  pastEntry,
  storeValue,
} from "@/tests/support/stored-data"

const listed = () => controls(/, Sent$/).map((label) => label.split(",")[0])
const stored = () => historyRows().map(({ content }) => content)

async function printInThePast(...contents: string[]) {
  for (const [index, content] of contents.entries())
    await load("@/store/history").saveEntry(pastEntry(content, index + 1000))
}

test("a row is named as printed, with a bill's total and whether the printer confirmed it", async () => {
  await launch(async () => {
    const { saveEntry } = load("@/store/history")
    await saveEntry(
      pastEntry(
        "------\n^**Ravi**^\nRice 120.00\nDal 145.00\nTotal 265.00",
        1,
        { isConfirmed: true },
      ),
    )
    await saveEntry(pastEntry("Back at 5", 2, { isConfirmed: false }))
    await saveEntry(pastEntry("From last release", 3))
  })
  await tap("History")
  expect(controls(/, Sent$/)).toEqual([
    "Ravi, 265.00, 14:04 · 1 copy, Confirmed by the printer, Sent",
    "Back at 5, 14:04 · 1 copy, Not confirmed by the printer, Sent",
    "From last release, 14:04 · 1 copy, Sent",
  ])
})

test("an entry opens to its slips, and one of them prints again alone", async () => {
  storeValue("settings", { defaultText: "No {no}" })
  const printer = await launchConnected()
  await type("Text to print", "Ravi\n--cut--\nMeena\n--cut--\nAbdul")
  await tap(/^Print 3 slips/)
  await wait(3000)
  printer.tearOff()
  await tap("History", /^Ravi,.*3 slips/)
  expect(controls(/^The slip as it will print/)).toEqual([
    "The slip as it will print\nNo 1\nRavi",
  ])
  await tap(
    "Find a slip",
    "Slip 3 of 3, No. 3, “Abdul”",
    "Previous slip",
    "Print only this one, Slip 2 of 3",
  )
  await wait()
  expect(linesOf(printer)).toEqual(["No 2", "Meena"])
  expect(listed()).toEqual(["Meena", "Ravi"])
})

test("with only hidden entries, the free tier does not say that nothing was printed", async () => {
  await launch(() =>
    load("@/store/history").saveEntry(pastEntry("Tea", 3 * DAY_MS)),
  )
  await tap("History")
  expectText("Nothing printed in the last 2 days.")
  await tap("Clear all", "Clear all")
  expectText("Nothing printed yet.")
})

describe("deleting an entry", () => {
  async function deletePicture() {
    phone.images.next = halfBlack(40, 10)
    const printer = await launchConnected()
    await tap("Image", "Gallery", "Print 1 copy", "Remove image")
    // Until then, the draft's Undo keeps the picture.
    await launch()
    const [before, paper] = [historyRows(), paperOf(printer)]
    printer.tearOff()
    await tap("History", /^Image,/, "Delete")
    expectText("Deleted “Image”")
    expect([listed(), historyRows()]).toEqual([[], []])
    return { printer, before, paper }
  }

  test("can be undone, picture and all", async () => {
    const { printer, before, paper } = await deletePicture()
    await tap("Undo")
    await wait(9000)
    expect(historyRows()).toEqual(before)
    await tap(/^Image,/, /^Reprint/)
    expect(paperOf(printer)).toEqual(paper)
  })

  test("deletes its picture once the Undo is gone", async () => {
    await deletePicture()
    expect(keptImages()).toHaveLength(1)
    await wait(9000)
    expect(keptImages()).toEqual([])
  })
})

describe("an entry with damaged options", () => {
  const DAMAGE = [
    `'{"fontSize":"S","al'`,
    "'null'",
    "x'00ff'",
    `json_set(options, '$.top', 7, '$.number', 'many')`,
  ]

  test("hides no other, and can be copied but not reprinted", async () => {
    const contents = ["Tea", ...DAMAGE.map((_, index) => `Bad ${index}`), "Bun"]
    await launch(async () => {
      await printInThePast(...contents)
      for (const [index, options] of DAMAGE.entries())
        phone.database.rows(
          `UPDATE history SET options = ${options} WHERE id = 'Bad ${index}'`,
        )
    })
    await tap("History")
    expect(listed()).toEqual(contents)

    for (const index of DAMAGE.keys()) {
      await tap(new RegExp(`^Bad ${index},`))
      expectText(/^This entry is damaged/)
      expect(controls(/^Reprint/)).toEqual([])
      await tap("Copy to Print", "History")
      expect(load("@/store/draft").useDraft.getState().text).toBe(
        `Bad ${index}`,
      )
    }
    await tap(/^Bun,/)
    expect(controls(/^Reprint/)).toHaveLength(1)
  })
})

describe("a launch with the clock a year ahead", () => {
  const YEAR_MS = 365 * DAY_MS

  async function launchAt(offsetMs: number) {
    await launch(() => jest.setSystemTime(START.getTime() + offsetMs))
  }

  test("purges nothing, and History is back with the right time", async () => {
    await launch(() => printInThePast("Tea"))
    await launchAt(YEAR_MS)
    await launchAt(YEAR_MS + 23 * HOUR_MS)
    await launchAt(DAY_MS)
    await tap("History")
    expect(listed()).toEqual(["Tea"])
  })

  test("purges nothing as the first launch after an update either", async () => {
    await printInThePast("Tea")
    await launchAt(YEAR_MS)
    expect(stored()).toEqual(["Tea"])
  })

  test("is believed once it has held for a day, and not by a second jump", async () => {
    await launch(() => printInThePast("Tea"))
    await launchAt(YEAR_MS)
    await launchAt(2 * YEAR_MS)
    expect(stored()).toEqual(["Tea"])
    await launchAt(2 * YEAR_MS + 25 * HOUR_MS)
    expect(stored()).toEqual([])
  })
})
