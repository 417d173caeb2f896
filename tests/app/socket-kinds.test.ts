import { load, phone } from "@/tests/support/phone"
import {
  bluetooth,
  controls,
  happen,
  launch,
  tap,
  wait,
} from "@/tests/support/phone-app"
import { storedValue, storeValue } from "@/tests/support/stored-data"

async function pickClone() {
  bluetooth.addPrinter({ name: "Clone", insecureOnly: true })
  await launch()
  await tap("Disconnected", /^Clone,/)
  expect(controls("Connected: Clone")).toHaveLength(1)
}

test("the next launch goes straight to the insecure socket, until all data is cleared", async () => {
  await pickClone()
  bluetooth.calls.length = 0
  await launch()
  expect(
    bluetooth.calls.filter(({ method }) => method === "connectToDevice"),
  ).toMatchObject([{ args: { 1: { secure: false } } }])

  await happen(() => load("@/store/erase").eraseAllData())
  await wait()
  expect(storedValue("socketKinds")).toEqual({})
})

test.each([
  ["damaged", () => storeValue("socketKinds", 7)],
  ["not writable", () => phone.faults.add("values.write")],
])("a store that is %s stops no connection", async (_how, spoil) => {
  spoil()
  await pickClone()
})
