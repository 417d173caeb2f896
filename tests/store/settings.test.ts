import { defaultSettings } from "@/lib/settings"
import { killApp, load, phone } from "@/tests/support/phone"
import { pastEntry, storeValue } from "@/tests/support/stored-data"

const store = () => load("@/store/settings")

async function relaunch() {
  killApp()
  await store().restoreSettings()
  return store().useSettings.getState()
}

test("damaged settings lose only their bad fields", async () => {
  const sound = { defaultText: "Corner Store", cutAtEnd: true, codePage: 850 }
  storeValue("settings", {
    ...sound,
    paperWidthDots: 500,
    feedLines: "many",
    language: "xx",
    defaultTextLook: { size: "XXL", bold: true },
    retired: 1,
  })
  const defaults = defaultSettings(false)
  expect(await relaunch()).toEqual({
    ...defaults,
    ...sound,
    defaultTextLook: { ...defaults.defaultTextLook, bold: true },
    wereDamaged: true,
  })
})

test.each(['{"copies": 3', "[]", "7", '"text"'])(
  "%s in their place gives the defaults, and is noticed",
  async (json) => {
    phone.storage.values.set("settings", json)
    expect(await relaunch()).toEqual({
      ...defaultSettings(false),
      wereDamaged: true,
    })
  },
)

test("a first launch, and sound settings, are not called damaged", async () => {
  expect(await relaunch()).toEqual(defaultSettings(false))
  await store().changeSettings({ defaultText: "Shop", copies: 2 })
  expect(await relaunch()).toMatchObject({ wereDamaged: false })
})

describe("with numbered slips in History", () => {
  async function keep(id, copies, numbering) {
    const entry = pastEntry(id, 1000, { copies })
    await load("@/services/storage/history").putEntry({
      ...entry,
      options: { ...entry.options, ...numbering },
    })
  }

  beforeEach(async () => {
    await keep("bill", 5, { number: 1258 })
    await keep("tickets", 5, {
      number: 1256,
      numberEachCopy: true,
      numberDigits: 6,
    })
    await keep("note", 1, {})
  })

  test.each([
    ["cut short", '{"nextSlipNumber": 12'],
    ["with a bad counter", '{"nextSlipNumber": "1261"}'],
    ["with no counter", '{"copies": 2}'],
    ["gone", undefined],
  ])("settings %s carry on past the highest number", async (_, json) => {
    if (json) phone.storage.values.set("settings", json)
    expect(await relaunch()).toMatchObject({
      nextSlipNumber: 1261,
      slipNumberDigits: 6,
      wereDamaged: true,
    })
  })

  test("a sound counter is kept, also one that the user set back", async () => {
    storeValue("settings", { nextSlipNumber: 5 })
    expect(await relaunch()).toMatchObject({
      nextSlipNumber: 5,
      wereDamaged: false,
    })
    storeValue("settings", { nextSlipNumber: 2000, codePage: "x" })
    expect(await relaunch()).toMatchObject({
      nextSlipNumber: 2000,
      wereDamaged: true,
    })
  })

  test("the damage is remembered past the write that mends it", async () => {
    phone.storage.values.set("settings", "{")
    await relaunch()
    await store().changeSettings({ copies: 2 })
    expect(await relaunch()).toMatchObject({
      nextSlipNumber: 1261,
      wereDamaged: true,
    })
  })
})

test("changes made at once all count, and outlive the app", async () => {
  const addCopy = () =>
    store().changeSettings(({ copies }) => ({ copies: copies + 1 }))
  await Promise.all([addCopy(), addCopy(), addCopy()])
  expect(await relaunch()).toMatchObject({ copies: 4 })
})

test("a failed change does not ride along with the next", async () => {
  phone.faults.add("values.write")
  await expect(store().changeSettings({ copies: 5 })).rejects.toMatchObject({
    code: "storage",
  })
  phone.faults.clear()
  await store().changeSettings({ cutAtEnd: true })
  expect(await relaunch()).toMatchObject({ copies: 1, cutAtEnd: true })
})

test("no slip number is given twice, or before it is stored", async () => {
  const take = () => load("@/store/slip-numbers").takeSlipNumber()
  expect(await Promise.all([take(), take()])).toEqual([1, 2])
  phone.faults.add("values.write")
  await expect(take()).rejects.toMatchObject({ code: "storage" })
  phone.faults.clear()
  await relaunch()
  expect(await take()).toBe(3)
})

test("a new code page drops the old one's ESC t number", async () => {
  await store().changeSettings({ codePage: 866, codeTable: 7 })
  expect(await relaunch()).toMatchObject({ codePage: 866, codeTable: 7 })
  await store().changeSettings({ codePage: 850 })
  expect(await relaunch()).toMatchObject({ codePage: 850, codeTable: null })
})
