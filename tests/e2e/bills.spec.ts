import { expect, test } from "@/tests/e2e/shop"

test("a bill typed with single spaces prints as a till would print it", async ({
  shop,
}) => {
  await shop.connect()
  await shop.printText("Tea 15\nBun 20\n*Total 35*")
  expect(await shop.printedLines()).toEqual([
    "Tea                           15",
    "Bun                           20",
    "Total                         35",
  ])
})

test("simplified Chinese is drawn in letters, not in boxes that are all alike", async ({
  shop,
}) => {
  await shop.connect()
  await shop.printText("欢")
  const first = await shop.received()
  await shop.printText("临")
  expect(await shop.received()).not.toEqual(first)
})
