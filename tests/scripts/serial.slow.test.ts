import { execFile } from "node:child_process"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { timerClock } from "@/lib/clock"
import { layPaper } from "@/lib/emulator/paper"
import { modelAt } from "@/scripts/model-printers"
import { createRecordingPrinter } from "@/scripts/recording-printer"
import { serialPortTo } from "@/tests/support/pseudo-terminal"
import { png } from "@/tests/support/slips"

const ROOT = path.resolve(__dirname, "../..")
const folder = mkdtempSync(path.join(tmpdir(), "serial jobs "))
afterAll(() => rmSync(folder, { recursive: true }))

const LINES = ["Rice", "Dal", "Thanks"]
const COPY_ROWS = 7 * 30
const BILL = { content: LINES.join("\n"), settings: { copies: 3 } }
const SENT = '{"status": "sent", "error": null, "copiesSent": 3}\n'

let files = 0
function save(data, extension = "json") {
  const file = path.join(folder, `${files++}.${extension}`)
  writeFileSync(file, data)
  return file
}

function slip(job, port) {
  const args = ["run", "-s", "slip", "--", save(JSON.stringify(job))]
  return new Promise((resolve) =>
    execFile("npm", [...args, "--to", port], { cwd: ROOT }, (error, out, err) =>
      resolve({ code: error?.code ?? 0, out, err: err.trim() }),
    ),
  )
}

async function slipTo(model, job, prepare = () => {}) {
  const printer = createRecordingPrinter(modelAt(model), timerClock)
  const port = await serialPortTo(printer)
  await prepare(printer, port)
  const result = await slip(job, port.path)
  const paper = layPaper(printer.printed(), { widthDots: 384 })
  port.unplug()
  return { ...result, printer, paper, lines: paper.lines.filter(Boolean) }
}

test.concurrent.each(["cheap", "basic", "silent"])(
  "three copies are out of the %s printer when it says sent",
  async (model) => {
    const { code, out, err, lines } = await slipTo(model, BILL)
    expect([code, out, err]).toEqual([0, SENT, ""])
    expect(lines).toEqual([...LINES, ...LINES, ...LINES])
  },
)

test.concurrent(
  "a picture of three buffers, with bytes that a terminal would act on, is whole",
  async () => {
    const row = [0x00, 0x03, 0x04, 0x0a, 0x0d, 0x11, 0x13, 0x1a, 0x7f, 0xff]
    const dot = (x) => (row[(x >> 3) % row.length] >> (7 - (x & 7))) & 1
    const imagePath = save(
      png(384, 260, (x) => (dot(x) ? 0 : 255)),
      "png",
    )
    const job = { kind: "image", imagePath, treatment: "photo" }
    const { code, printer, paper } = await slipTo("tired", job)
    expect([code, printer.lostBytes()]).toEqual([0, 0])
    const rows = printer.pieces.filter(({ kind }) => kind === "bandRow")
    expect(rows.map(({ bytes }) => [...bytes.subarray(0, 10)])).toEqual(
      Array(260).fill(row),
    )
    expect(paper.rows).toBe(260 + 4 * 30)
  },
)

test.concurrent(
  "paper that ends in copy 2 gives one copy sent, and exit 1",
  async () => {
    const { code, out, err } = await slipTo("cheap", BILL, (printer) =>
      printer.endPaperAfterRows(COPY_ROWS + 40),
    )
    expect([code, JSON.parse(out), err]).toEqual([
      1,
      { status: "failed", error: "paperOut", copiesSent: 1 },
      "The printer is out of paper",
    ])
  },
)

test.concurrent.each(["cheap", "silent"])(
  "a port that goes away in copy 2 is a disconnection (%s)",
  async (model) => {
    const content = Array(12).fill("Item").join("\n")
    const job = { content, settings: { copies: 2 } }
    const { code, out } = await slipTo(model, job, (printer, port) => {
      let rows = 0
      printer.onPiece = (piece) =>
        piece.rows > 0 && (rows += piece.rows) === 17 * 30 && port.unplug()
    })
    expect([code, JSON.parse(out)]).toEqual([
      1,
      { status: "failed", error: "disconnected", copiesSent: 1 },
    ])
  },
)

test.concurrent.each(["cheap", "eager", "silent"])(
  "the %s printer, left inside a band by an earlier run, prints text",
  async (model) => {
    const { out, lines } = await slipTo(model, BILL, (printer) =>
      printer.write(Uint8Array.of(0x1d, 0x76, 0x30, 0, 48, 0, 24, 0)),
    )
    expect([out, lines]).toEqual([SENT, [...LINES, ...LINES, ...LINES]])
  },
)

test.concurrent.each([
  ["connectFailed", BILL, /No such file.*no-port/],
  ["empty", { content: " " }, /^There is nothing to print$/],
])("%s is reported with no copy sent", async (error, job, message) => {
  const { code, out, err } = await slip(job, path.join(folder, "no-port"))
  expect([code, JSON.parse(out)]).toEqual([
    1,
    { status: "failed", error, copiesSent: 0 },
  ])
  expect(err).toMatch(message)
})
