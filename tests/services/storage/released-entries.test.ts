import { load, phone } from "@/tests/support/phone"
import { drawerOpenings, linesOn } from "@/tests/support/printer-rig-slips"
import { installFormat, paperFrom } from "@/tests/support/released-data"
import { openShop } from "@/tests/support/shop"

async function updateFrom(format: 1 | 2, name: string, prepare = () => {}) {
  const { devices, printed, value } = installFormat(format)
  prepare()
  const traits = {
    ...devices.find((device) => device.name === name),
    model: "good",
  }
  return { ...(await openShop({ traits, hasSkia: true })), printed, value }
}

/** What History says of each failed entry, and what it offers besides Reprint. */
async function offersIn(shop) {
  const rows = []
  for (const [index, { status, content }] of (await shop.entries()).entries()) {
    if (status === "sent") continue
    const { notes, options } = await shop.open(index)
    rows.push([
      content.split("\n")[0],
      ...notes.flatMap(
        (note) => note.match(/^Copy \d.* incomplete/)?.[0] ?? [],
      ),
      ...options.slice(0, -1).map(({ title }) => title),
    ])
  }
  return rows
}

async function printRestOf(shop, start: string) {
  const index = (await shop.entries()).findIndex(({ content }) =>
    content.startsWith(start),
  )
  await shop.choose("^Print the remaining", (await shop.open(index)).options)
}

/** The line feeds after the last `GS ! 0`. */
const feedIn = (bytes: Uint8Array) =>
  Buffer.from(bytes).toString("latin1").split("\x1d!\0").at(-1).match(/^\n*/)[0]
    .length

/** The job after a stop began by feeding out the stopped slip. */
const withoutFeedOut = (bytes: Uint8Array) =>
  Buffer.from(
    Buffer.from(bytes)
      .toString("latin1")
      .replace(/^\x1b@\x1d!\0\n*/, ""),
    "latin1",
  )

const inkOf = (hex: string) =>
  BigInt(`0x${hex}`).toString(2).replaceAll("0", "").length

test.each([
  [1, "Counter"],
  [1, "Office"],
  [2, "Counter"],
  [2, "Office"],
] as const)(
  "every entry that format %i sent to %s reprints as the same paper",
  async (format, name) => {
    const shop = await updateFrom(format, name)
    const { printer } = shop
    const { printAgain } = load("@/store/printing")
    const { paperWidthDots } = load("@/store/settings").useSettings.getState()
    const { useCommands } = load("@/store/commands")
    const { commands } = useCommands.getState()
    const entries = await shop.entries()
    const sent = entries.filter(
      (it) => it.printerName === name && it.status === "sent",
    )
    expect(entries.filter((entry) => entry.isDamaged)).toEqual([])

    // The first print also feeds out what a stopped job left in the printer.
    await shop.run(printAgain(sent[0]))
    for (const entry of sent) {
      // The feed and the attached commands are no part of an entry, and changed later.
      await shop.change({ feedLines: feedIn(shop.printed(entry.id)) })
      useCommands.setState({
        commands: commands.filter(
          ({ createdAt }) => createdAt < entry.createdAt,
        ),
      })
      printer.tearOff()
      expect(await shop.run(printAgain(entry))).toMatchObject({ error: null })
      const now = await paperFrom(printer.printed(), paperWidthDots)
      const then = await paperFrom(
        withoutFeedOut(shop.printed(entry.id)),
        paperWidthDots,
      )
      expect([entry.content, now.dots.map(inkOf), now.cuts]).toEqual([
        entry.content,
        then.dots.map(inkOf),
        then.cuts,
      ])
      // In a picture, a dot moves one place wherever the pixels would spell a command.
      const moved = now.dots.filter((row, at) => row !== then.dots[at]).length
      expect(moved).toBeLessThanOrEqual(
        entry.kind === "image" ? now.dots.length / 5 : 0,
      )
      expect(drawerOpenings(printer)).toBe(0)
    }
  },
)

test("format 1's stopped jobs offer their rest unless it was printed, and the next slip carries on", async () => {
  const shop = await updateFrom(1, "Counter", () =>
    phone.database.rows(
      "UPDATE commands SET attachment = 'afterJob' WHERE name = 'Open cash drawer'",
    ),
  )
  expect(await offersIn(shop)).toEqual([
    ["Token A"],
    [
      "Token B",
      "Copy 2 of 3 (No. 1045) may be incomplete",
      "Print the remaining 2 copies",
      "Copy 2 of 3 is whole",
    ],
    ["No paper"],
  ])
  await printRestOf(shop, "Token B")
  expect(
    linesOn(shop.printer)
      .join()
      .match(/Bill \d+|\d\/3/g),
  ).toEqual(["Bill 1045", "2/3", "Bill 1045", "3/3"])
  expect(drawerOpenings(shop.printer)).toBe(1)
  await shop.print("Tea")
  expect(linesOn(shop.printer).join()).toContain(
    `Bill ${shop.value("settings").nextSlipNumber},`,
  )
})

test("format 2's stopped jobs offer their rest with its numbers, and a cut line stays text", async () => {
  const shop = await updateFrom(2, "Counter")
  expect(await offersIn(shop)).toEqual([
    ["Parcel for Olga", "Copy 1 of 3 is incomplete"],
    ["Token A"],
    [
      "Token B",
      "Copy 2 of 3 (No. 0049) is incomplete",
      "Print the remaining 2 copies",
    ],
    [
      "Token C",
      "Copy 2 of 3 (No. 0052) is incomplete",
      "Print the remaining 2 copies",
    ],
    ["Token D"],
    [
      "Token G",
      "Copy 4 of 5 (No. 0060) is incomplete",
      "Print the remaining 2 copies",
    ],
    [
      "Token G",
      "Copy 4 of 5 (No. 0060) is incomplete",
      "Print the remaining 2 copies",
    ],
    // Its count was kept outside the database, which had taken no writes.
    [
      "Token F",
      "Copy 3 of 3 (No. 0064) is incomplete",
      "Print the remaining 1 copy",
    ],
    [
      "Token E",
      "Copy 2 of 3 (No. 0066) may be incomplete",
      "Print the remaining 2 copies",
      "Copy 2 of 3 is whole",
    ],
  ])
  await printRestOf(shop, "Token C")
  await printRestOf(shop, "Token G")
  expect(
    linesOn(shop.printer)
      .join()
      .match(/00\d\d|--cut--/g),
  ).toEqual(["0052", "--cut--", "0053", "--cut--", "0060", "0061"])
  expect(drawerOpenings(shop.printer)).toBe(2)
})
