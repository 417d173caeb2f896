import type { AppPage, Probed } from "@/scripts/browser/app-page"
import { freshBill, photo, WORDS } from "@/scripts/browser/inputs"

const PRINTS = 1000
const READING_EVERY = 200

/** A tap sooner than this after the last would count as a double tap. */
const TAP_GAP_MS = 520

type Reading = Record<string, number>

async function enterContent(app: AppPage, print: number): Promise<void> {
  if (print % 10 === 0) return app.pickImage(photo(600, 40 + (print % 7)))
  if (print % 10 === 5) {
    await app.control("radio", "QR").click()
    return app.control("textbox", "QR content").fill(`token ${print}`)
  }
  await app.control("radio", "Text").click()
  await app
    .control("textbox", "Text to print")
    .fill(freshBill(print % 2 ? WORDS.Latin : WORDS.Tamil, 200))
}

/** Clears what is meant to grow, History and the paper, and reads the rest. */
async function read(app: AppPage): Promise<Reading> {
  for (const name of ["Virtual printer", "Tear off", "Close"])
    await app.control("button", name).click()
  await app.control("tab", "History").click()
  await app.control("button", "Clear all").click()
  await app.page
    .getByRole("dialog")
    .getByRole("button", { name: "Clear all" })
    .click()
  await app.page.getByText("Nothing printed yet.").waitFor()
  await app.control("tab", "Print").click()
  await app.page.waitForTimeout(4000)
  await app.cdp.send("HeapProfiler.collectGarbage")
  const { usedSize, backingStorageSize } = await app.cdp.send(
    "Runtime.getHeapUsage",
  )
  const { wasmBytes, files } = await app.page.evaluate(async () => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle("images")
    return {
      wasmBytes: (window as Probed).wasmBytes(),
      files: (await Array.fromAsync(folder.keys())).length,
    }
  })
  const megabytes = (bytes: number): number => Math.round(bytes / 1e5) / 10
  return {
    "heap MB": megabytes(usedSize),
    "buffers MB": megabytes(backingStorageSize),
    "Skia heap MB": megabytes(wasmBytes),
    listeners: await app.metric("JSEventListeners"),
    nodes: await app.metric("Nodes"),
    files,
  }
}

/** Text, drawn text, QR codes and pictures through the Print screen. */
export async function soak(app: AppPage): Promise<Record<string, Reading>> {
  await app.launch({ pace: "fast", defaultText: "கடை {no}", dateEnabled: true })
  await app.connect()
  const readings: Record<string, Reading> = {}
  for (let print = 1; print <= PRINTS; print++) {
    const gap = app.page.waitForTimeout(TAP_GAP_MS)
    await enterContent(app, print)
    await gap
    await app.control("button", "Print 1 copy").click()
    await app.page.waitForFunction(
      (next) => JSON.parse(localStorage.settings).nextSlipNumber === next,
      print + 1,
    )
    await app.page.getByText("Printed 1 copy").waitFor()
    if (print % READING_EVERY === 0)
      readings[`after ${print}`] = await read(app)
  }
  return readings
}
