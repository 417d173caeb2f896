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

test("two typed lines, Add up and Print are a whole sale", async ({ shop }) => {
  await shop.connect()
  await shop.fill("Text to print", "Nasi 2 x 15.000\nTeh 4.000\nTunai 50.000")
  await shop.tap("Add up")
  await shop.print()
  expect(await shop.printedLines()).toEqual([
    "Nasi 2 x 15.000           30.000",
    "Teh                        4.000",
    "Total                     34.000",
    "Tunai                     50.000",
    "Kembali                   16.000",
  ])
})
