import { killApp, load, phone } from "@/tests/support/phone"

const version = () => phone.database.rows("PRAGMA user_version")[0].user_version
const commands = () => phone.database.rows("SELECT * FROM commands")

const COMMAND = {
  id: "1",
  name: "Drawer",
  value: "1B 70",
  pinned: 0,
  attachment: "none",
  createdAt: "2025",
  position: 0,
  printerAddress: null,
}

const saveCommand = () =>
  load("@/services/storage/database").put("commands", COMMAND)

async function upgrade(...added: string[]) {
  const { migrate, MIGRATIONS } = load("@/services/storage/migrate")
  const database = await load("expo-sqlite").openDatabaseAsync("quickslip.db")
  return migrate(database, [...MIGRATIONS, ...added])
}

test("a new install gets every migration, and a relaunch none", async () => {
  await saveCommand()
  expect(version()).toBe(load("@/services/storage/migrate").MIGRATIONS.length)

  killApp()
  phone.faults.add("database.write")
  expect(await load("@/services/storage/commands").allCommands()).toEqual([
    { ...COMMAND, pinned: false },
  ])
})

test("an update runs only what is new, and keeps the data", async () => {
  await saveCommand()
  const before = version()
  await upgrade("ALTER TABLE commands ADD COLUMN note TEXT")
  expect(version()).toBe(before + 1)
  expect(commands()).toEqual([{ ...COMMAND, note: null }])
})

test("a failed migration leaves the data and the version as they were", async () => {
  await saveCommand()
  const before = version()
  await expect(
    upgrade(
      "ALTER TABLE commands ADD COLUMN note TEXT; DELETE FROM commands",
      "ALTER TABLE missing ADD COLUMN note TEXT",
    ),
  ).rejects.toThrow("no such table")
  expect(version()).toBe(before)
  expect(commands()).toEqual([COMMAND])
})

test.each(["database.open", "database.write"] as const)(
  "after a failed start (%s) the next call tries again",
  async (fault) => {
    phone.faults.add(fault)
    await expect(saveCommand()).rejects.toMatchObject({ code: "storage" })
    expect(version()).toBe(0)

    phone.faults.clear()
    await saveCommand()
    expect(commands()).toEqual([COMMAND])
  },
)

test("a failed write leaves no statement open", async () => {
  await saveCommand()
  phone.faults.add("database.write")
  await expect(saveCommand()).rejects.toMatchObject({ code: "storage" })
  expect(phone.database.openStatements()).toBe(0)
})
