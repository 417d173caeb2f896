import { expect } from "./shop"

export async function openCommands(shop) {
  await shop.tap("Settings", "tab")
  await shop.tap(/^Commands/)
}

export async function startCommand(shop, name, value) {
  await openCommands(shop)
  await shop.tap("Add command")
  await shop.fill("Name", name)
  await shop.fill("Bytes", value)
}

export async function returnToPrint(shop) {
  await shop.tap("Back")
  await shop.tap("Print", "tab")
}

export async function saveAndReturn(shop) {
  await shop.tap("Save")
  await expect(shop.control("Add command")).toBeVisible()
  await returnToPrint(shop)
}
