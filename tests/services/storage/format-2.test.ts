import { load, phone } from "@/tests/support/phone"
import { bluetooth, control, launch } from "@/tests/support/phone-app"
import { installFormat } from "@/tests/support/released-data"
import { keptImages } from "@/tests/support/stored-data"

const KEPT_COLUMNS = {
  printers: "id, name, address, isLast",
  savedTexts: "id, title, body, createdAt, updatedAt",
  commands: "id, name, value, pinned, attachment, createdAt",
  history: "id, kind, content, imagePath, printerName, createdAt",
}

const allRows = () =>
  Object.entries(KEPT_COLUMNS).map(([table, columns]) =>
    phone.database.rows(`SELECT ${columns} FROM ${table} ORDER BY id`),
  )

test("every row, value and image file is still there", async () => {
  const { devices, value, imageNames } = installFormat(2)
  for (const device of devices) bluetooth.addPrinter(device)
  const before = allRows()
  expect(before.map((rows) => rows.length)).toEqual([2, 4, 6, 19])
  await launch()
  await launch()

  expect(allRows()).toEqual(before)
  const { profileOf: _a, otherProfiles: _b, ...settings } = value("settings")
  expect(load("@/store/settings").useSettings.getState()).toMatchObject(
    settings,
  )
  expect(load("@/store/entitlement").useEntitlement.getState()).toEqual(
    value("entitlement"),
  )
  expect(load("@/store/draft").useDraft.getState()).toMatchObject(
    value("draft"),
  )
  expect(control("Text to print").props.value).toBe("Half a bill\nTea 20")
  expect(keptImages().sort()).toEqual(imageNames)
})
