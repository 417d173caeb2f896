import { DEFAULT_PROFILE, profileIn } from "@/lib/settings"
import { installFakeBluetooth } from "@/tests/support/fake-bluetooth"
import { killApp, load, phone } from "@/tests/support/phone"
import { installFormat } from "@/tests/support/released-data"
import { storedValue, storeValue } from "@/tests/support/stored-data"

const COUNTER = { name: "Counter", address: "66:22:B3:00:00:01" }
const OFFICE = { name: "Office", address: "66:22:B3:00:00:02" }

const COUNTER_PROFILE = { ...DEFAULT_PROFILE, codePage: 850 }
const OFFICE_PROFILE = {
  ...DEFAULT_PROFILE,
  paperWidthDots: 576,
  cutAtEnd: true,
  codePage: 866,
  codeTable: 7,
  pace: "careful",
}

let bluetooth

const settings = () => load("@/store/settings").useSettings.getState()
const profile = () => profileIn(settings())
const change = (fields) => load("@/store/settings").changeSettings(fields)
const stored = ({ address }) =>
  load("@/services/storage/printers").readPrinter(address)

async function relaunch() {
  killApp()
  bluetooth.restartApp()
  await load("@/store/settings").restoreSettings()
}

async function pass(ms: number) {
  for (; ms > 0; ms -= 100) {
    await new Promise(setImmediate)
    await jest.advanceTimersByTimeAsync(100)
  }
}

async function connect(device) {
  const picked = load("@/store/printer").printerQueue.pick(device)
  await pass(6000)
  expect(await picked).toBe("connected")
}

beforeEach(() => {
  bluetooth = installFakeBluetooth()
  bluetooth.setPermitted(true)
  bluetooth.addPrinter(COUNTER)
  bluetooth.addPrinter({ ...OFFICE, insecureOnly: true })
})

test("the first printer takes the shop's settings, and the next starts afresh", async () => {
  await relaunch()
  await change({ codePage: 850, copies: 2 })
  await connect(COUNTER)
  await change({ cutAtEnd: true })
  await connect(OFFICE)
  expect(profile()).toEqual(DEFAULT_PROFILE)
  await change({ paperWidthDots: 512, copies: 3 })

  await relaunch()
  expect(settings()).toMatchObject({
    printerAddress: OFFICE.address,
    paperWidthDots: 512,
    copies: 3,
  })
  await connect(COUNTER)
  expect(profile()).toEqual({ ...COUNTER_PROFILE, cutAtEnd: true })
})

test("the next launch goes straight to the socket that worked, until all data is cleared", async () => {
  await relaunch()
  await connect(OFFICE)
  await relaunch()
  bluetooth.calls.length = 0
  await connect(OFFICE)
  expect(
    bluetooth.calls.filter(({ method }) => method === "connectToDevice"),
  ).toMatchObject([{ args: { 1: { secure: false } } }])

  void load("@/store/erase").eraseAllData()
  await pass(1000)
  expect(await stored(OFFICE)).toBeNull()
  expect(settings().printerAddress).toBeNull()
})

describe("data of format 2", () => {
  beforeEach(() => void installFormat(2))

  const spoil = (column: string, json: string) =>
    phone.database.rows(
      `UPDATE printers SET ${column} = ? WHERE name = 'Office'`,
      json,
    )

  test("gives each printer its settings and what was learned, but no trust in marks", async () => {
    await relaunch()
    expect(profile()).toEqual(COUNTER_PROFILE)
    const unfinished = { needsClearing: true, needsFeed: true }
    expect(await stored(COUNTER)).toMatchObject({
      socketKind: "secure",
      learned: unfinished,
    })
    expect(await stored(OFFICE)).toMatchObject({
      profile: OFFICE_PROFILE,
      socketKind: "insecure",
      learned: unfinished,
    })
    // Of the two, 1.1.0 trusted Counter alone.
    expect((await stored(COUNTER)).learned).toEqual(
      (await stored(OFFICE)).learned,
    )

    await change({ copies: 4 })
    expect(storedValue("settings")).not.toHaveProperty("otherProfiles")
  })

  test("is whole after a migration that failed, though settings changed meanwhile", async () => {
    phone.faults.add("database.write")
    await relaunch()
    await change({ copies: 4 })
    phone.faults.clear()

    await relaunch()
    expect(settings()).toMatchObject({ ...COUNTER_PROFILE, copies: 4 })
    expect((await stored(OFFICE)).profile).toEqual(OFFICE_PROFILE)
  })

  test("is whole after the app was killed inside the migration", async () => {
    const { module } = phone.storage
    const { multiGet } = module
    module.multiGet = (keys, answer) =>
      keys.includes("socketKinds") || multiGet(keys, answer)
    void relaunch()
    await pass(500)
    // SQLite does this when the file is next opened.
    phone.database.rows("ROLLBACK")
    module.multiGet = multiGet

    await relaunch()
    expect(profile()).toEqual(COUNTER_PROFILE)
    expect(await stored(OFFICE)).toMatchObject({
      profile: OFFICE_PROFILE,
      socketKind: "insecure",
    })
  })

  test("loses no more than a bad field of one profile", async () => {
    const value = storedValue("settings")
    value.otherProfiles[OFFICE.address].pace = 7
    value.otherProfiles.other = "nonsense"
    storeValue("settings", value)
    await relaunch()
    expect(profile()).toEqual(COUNTER_PROFILE)
    await connect(OFFICE)
    expect(profile()).toEqual({ ...OFFICE_PROFILE, pace: "normal" })
  })

  test.each([
    ['{"paperWidthDots":576,"codePage":"x"}', { paperWidthDots: 576 }],
    ['{"paperWidthDots":57', {}],
  ])("a row's profile %s keeps what is sound", async (json, kept) => {
    await relaunch()
    spoil("profile", json)
    expect((await stored(OFFICE)).profile).toEqual({
      ...DEFAULT_PROFILE,
      ...kept,
    })
    expect((await stored(COUNTER)).profile).toEqual(COUNTER_PROFILE)
  })

  test("a bad field of what was learned costs that field alone", async () => {
    await relaunch()
    spoil("learned", '{"needsFeed":true,"missingBytes":"x","retired":1}')
    const { learned } = await stored(OFFICE)
    expect(learned).toMatchObject({ needsFeed: true, missingBytes: 0 })
    expect(learned).not.toHaveProperty("retired")
  })

  test("with a full disk a printer still gets its own profile, which cannot be changed", async () => {
    await relaunch()
    phone.faults.add("database.write")
    await connect(OFFICE)
    await expect(change({ cutAtEnd: false })).rejects.toMatchObject({
      code: "storage",
    })
    expect(profile()).toEqual(OFFICE_PROFILE)
  })
})

test("format 1's profile in a printer's row comes back", async () => {
  const { value, devices } = installFormat(1)
  await relaunch()
  expect(profile()).toEqual(profileIn(value("settings")))
  const office = devices.find(({ name }) => name === "Office")
  expect((await stored(office)).profile).toEqual({
    ...OFFICE_PROFILE,
    pace: "fast",
  })
})
