import { load, phone } from "@/tests/support/phone"
import {
  bluetooth,
  control,
  controls,
  launch,
  tap,
  texts,
  type,
} from "@/tests/support/phone-app"
import { installFormat } from "@/tests/support/released-data"
import { keptImages } from "@/tests/support/stored-data"

const KEPT_COLUMNS = {
  printers: "id, name, address, lastConnectedAt, isLast",
  savedTexts: "id, title, body, createdAt, updatedAt",
  commands: "id, name, value, pinned, attachment, createdAt",
  history:
    "id, kind, content, imagePath, status, error, copiesSent, printerName, createdAt",
}

const allRows = () =>
  Object.entries(KEPT_COLUMNS).map(([table, columns]) =>
    phone.database.rows(`SELECT ${columns} FROM ${table} ORDER BY id`),
  )

test("every row, value and image file is still there, and the screens show them", async () => {
  const { devices, value, imageNames } = installFormat(1)
  for (const device of devices) bluetooth.addPrinter(device)
  const before = allRows()
  expect(before.map((rows) => rows.length)).toEqual([2, 3, 2, 21])
  await launch()

  expect(allRows()).toEqual(before)
  const { profileOf: _moved, ...settings } = value("settings")
  expect(load("@/store/settings").useSettings.getState()).toMatchObject({
    ...settings,
    wereDamaged: false,
  })
  expect(load("@/store/entitlement").useEntitlement.getState()).toEqual(
    value("entitlement"),
  )
  expect(load("@/store/draft").useDraft.getState()).toMatchObject(
    value("draft"),
  )
  expect(keptImages().sort()).toEqual(imageNames)

  expect(control("QR content").props.value).toBe("https://example.com/next")
  expect(controls(/Open cash drawer/)).toHaveLength(1)
  expect(texts(/remove ads/)).toEqual([])
  await tap("Saved")
  expect(controls(/^Actions for/)).toHaveLength(3)
  await type("Search saved texts", "BRULEE cafe")
  expect(controls(/^Actions for/)).toEqual(["Actions for Café menu"])
})
