import { expect } from "./shop"

export async function startCommand(shop, name, value) {
  await shop.option(/^Commands/)
  await shop.tap("Add command")
  await shop.fill("Name", name)
  await shop.fill("Bytes", value)
}

export async function saveAndReturn(shop) {
  await shop.tap("Save")
  await expect(shop.control("Add command")).toBeVisible()
  await shop.tap("Back")
}
