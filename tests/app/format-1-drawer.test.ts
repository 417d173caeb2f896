import { killApp, load } from "@/tests/support/phone"
import {
  bluetooth,
  historyRows,
  launch,
  paperOf,
  tap,
  wait,
} from "@/tests/support/phone-app"
import { pastEntry } from "@/tests/support/stored-data"

/** Starts a database in format 1, and returns what adds a row to it. */
async function format1() {
  const { migrate, MIGRATIONS } = load("@/services/storage/migrate")
  const database = await load("expo-sqlite").openDatabaseAsync("quickslip.db")
  await migrate(database, MIGRATIONS.slice(0, 1))
  return (table: string, values: unknown[]) =>
    database.runAsync(
      `INSERT INTO ${table} VALUES (${values.map(() => "?")})`,
      values,
    )
}

function launchUpdated() {
  killApp()
  bluetooth.restartApp()
  return launch()
}

test("of the entries of format 1, only an unfinished sale still opens the drawer", async () => {
  const printer = bluetooth.addPrinter({ name: "Counter" })
  const insert = await format1()
  await insert("commands", ["1", "Drawer", "1B 70 00 19 FA", 0, "afterJob", ""])
  const entries = [
    ["Printed", null, 2, 0, false],
    ["Dropped", "disconnected", 1, 0, false],
    ["Continued", "disconnected", 1, 1, false],
    ["Repeated", "paperOut", 0, 0, true],
  ]
  for (const [at, fields] of entries.entries()) {
    const [name, error, copiesSent, restTaken, isReprint] = fields
    const { options, createdAt } = pastEntry(name, 9000 - at)
    await insert("history", [
      ...[
        name,
        "text",
        name,
        null,
        2,
        JSON.stringify({ ...options, isReprint }),
      ],
      ...[
        error ? "failed" : "sent",
        error,
        copiesSent,
        restTaken,
        "",
        createdAt,
      ],
    ])
  }
  await launchUpdated()
  expect(
    historyRows()
      .map(({ afterJob }) => afterJob)
      .join(),
  ).toBe("done,due,done,done")

  await tap("Disconnected", /^Counter,/, "History", /^Dropped,/)
  await tap("Print the remaining 1 copy")
  await wait(2000)
  expect(paperOf(printer).effects).toHaveLength(1)
})
