import { createSerialLink } from "@/services/serial-link"
import { createFakePort, createFakeSerial } from "@/tests/support/fake-serial"

const settle = () => new Promise(setImmediate)

async function connected() {
  const serial = createFakeSerial()
  const port = (serial.next = createFakePort())
  const link = createSerialLink(serial)
  const { address } = await link.choose()
  await link.connect(address)
  const heard = []
  const onDrop = jest.fn()
  link.onData(address, (bytes) => heard.push(...bytes))
  link.onDisconnect(address, onDrop)
  return { serial, port, link, address, heard, onDrop }
}

test("a chosen port is listed once, and closing the chooser is no error", async () => {
  const { serial, link } = await connected()
  await link.choose()
  serial.next = createFakePort()
  await link.choose()
  serial.next = null
  expect(await link.choose()).toBeNull()
  expect((await link.list()).map(({ name }) => name)).toEqual([
    "Web Serial 1",
    "Web Serial 2",
  ])
})

test("bytes go both ways, also after a read error that the port survives", async () => {
  const { port, link, address, heard, onDrop } = await connected()
  await link.write(address, Uint8Array.of(0x10, 4, 1))
  port.reply([0x12])
  await settle()
  port.failRead("BufferOverrunError")
  await settle()
  port.reply([0x16])
  await settle()
  expect([port.received, heard]).toEqual([
    [0x10, 4, 1],
    [0x12, 0x16],
  ])
  expect(onDrop).not.toHaveBeenCalled()
})

test("a printer that goes away is reported once, and connects again when it is back", async () => {
  const { port, link, address, onDrop } = await connected()
  port.isOn = false
  port.failRead("NetworkError")
  await settle()
  expect(onDrop).toHaveBeenCalledTimes(1)
  await expect(link.write(address, Uint8Array.of(1))).rejects.toMatchObject({
    code: "disconnected",
  })
  await expect(link.connect(address)).rejects.toMatchObject({
    code: "connectFailed",
  })

  port.isOn = true
  await Promise.all([link.connect(address), link.connect(address)])
  await link.write(address, Uint8Array.of(2))
  expect(port.received).toEqual([2])
})

test("Disconnect frees the port even inside a write that waits", async () => {
  const { port, link, address, onDrop } = await connected()
  port.isFull = true
  const failure = link.write(address, Uint8Array.of(1)).catch((error) => error)
  await settle()
  await link.disconnect(address)
  expect((await failure).code).toBe("disconnected")
  expect([port.isOpen(), await link.isConnected(address)]).toEqual([
    false,
    false,
  ])
  expect(onDrop).not.toHaveBeenCalled()
})

test("after a reload the last printer connects with no chooser", async () => {
  const { serial, port, link, address } = await connected()
  await link.disconnect(address)
  const reloaded = createSerialLink(serial)
  await reloaded.connect(address)
  expect(port.isOpen()).toBe(true)
  await expect(reloaded.connect("serial:2")).rejects.toMatchObject({
    code: "connectFailed",
  })
})
