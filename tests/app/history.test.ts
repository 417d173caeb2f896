import { halfBlack } from "@/tests/support/fake-images"
import { load, phone, START } from "@/tests/support/phone"
import {
  controls,
  expectText,
  historyRows,
  launch,
  launchConnected,
  paperOf,
  tap,
  wait,
} from "@/tests/support/phone-app"
import {
  DAY_MS,
  HOUR_MS,
  keptImages,
  pastEntry,
} from "@/tests/support/stored-data"

const listed = () => controls(/, Sent$/).map((label) => label.split(",")[0])
const stored = () => historyRows().map(({ content }) => content)

async function printInThePast(...contents: string[]) {
  for (const [index, content] of contents.entries())
    await load("@/store/history").saveEntry(pastEntry(content, index + 1000))
}

describe("deleting an entry", () => {
  async function deletePicture() {
    phone.images.next = halfBlack(40, 10)
    const printer = await launchConnected()
    await tap("Image", "Gallery", "Print 1 copy", "Remove image")
    await wait(9000)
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

  test("is told from a phone that lay unused for five months", async () => {
    await launch(() => printInThePast("Tea"))
    await launchAt(150 * DAY_MS)
    expect(stored()).toEqual([])
  })
})
