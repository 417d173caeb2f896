import { exec } from "node:child_process"
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import jsQR from "jsqr"
import { PNG } from "pngjs"

import { layPaper } from "@/lib/emulator/paper"
import { latin, png } from "@/tests/support/slips"

const ROOT = path.resolve(__dirname, "../..")
const folder = mkdtempSync(path.join(tmpdir(), "shop jobs "))
afterAll(() => rmSync(folder, { recursive: true }))

/** Runs from another folder, on a laptop whose clocks go forward on 9 March. */
function slip(args: string) {
  const options = {
    cwd: folder,
    encoding: "buffer",
    env: { ...process.env, TZ: "America/New_York" },
  }
  return new Promise((resolve) =>
    exec(
      `npm --prefix "${ROOT}" run -s slip -- ${args}`,
      options,
      (error, out, err) =>
        resolve({ code: error?.code ?? 0, out, err: String(err).trim() }),
    ),
  )
}

let files = 0
function save(content, extension = "json") {
  const name = `${files++}.${extension}`
  const data = Buffer.isBuffer(content) ? content : JSON.stringify(content)
  writeFileSync(path.join(folder, name), data)
  return name
}

test.concurrent(
  "writes every copy's bytes, dated in the job's own zone",
  async () => {
    const job = {
      kind: "text",
      content: "Hello",
      now: "2025-03-09T02:30:00+05:30",
      locale: "ar-EG",
      settings: { copies: 3, cutAtEnd: true, dateEnabled: true },
    }
    const { code, out, err } = await slip(save(job))
    expect([code, err]).toEqual([0, ""])
    expect(latin(out)).toBe(
      "\x1b@\x1bt\x00\x1ba\x02\x1d!\x0009/03/2025 02:30\nHello\n\x1ba\x00\x1d!\x00\n\n\n\n\x1dV\x01".repeat(
        3,
      ),
    )
  },
)

test.concurrent(
  "--trace writes timed chunks, from a file as Notepad saves it",
  async () => {
    const json = `\ufeff{\r\n"content": "${"x".repeat(5000)}"\r\n}\r\n`
    const { out } = await slip(`${save(Buffer.from(json))} --trace`)
    const writes = String(out)
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line))
    const chunks = writes.map(({ hex }) => Buffer.from(hex, "hex"))
    const paper = layPaper(Buffer.concat(chunks), { widthDots: 384 })
    expect(paper.lines.join("")).toBe("x".repeat(5000))
    expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThanOrEqual(
      512,
    )
    expect(writes[0].ms).toBe(0)
    expect(writes.at(-1).ms).toBeGreaterThan(1000)
  },
)

test.concurrent("--png writes paper whose QR code scans", async () => {
  const job = { kind: "qr", content: "நன்றி 450" }
  const { out } = await slip(`${save(job)} --png paper.png`)
  const { data, width, height } = PNG.sync.read(
    readFileSync(path.join(folder, "paper.png")),
  )
  expect([width, height]).toEqual([384, layPaper(out, { widthDots: 384 }).rows])
  expect(jsQR(data, width, height)?.data).toBe(job.content)
})

test.concurrent("prints a picture at the paper's width", async () => {
  const imagePath = save(
    png(576, 1, () => 0),
    "png",
  )
  const settings = { paperWidthDots: 576 }
  const { out } = await slip(save({ kind: "image", imagePath, settings }))
  expect(latin(out)).toContain(`\x1dv0\x00\x48\x00\x01\x00${"\xff".repeat(72)}`)
})

test.concurrent.each([
  ["ESC @", { bytes: null, offers: ["1B 40"], warnings: [] }],
  ["1b 70 00", { bytes: "1B 70 00", offers: [], warnings: ["missingBytes"] }],
])("--review of %s is the editor's", async (value, expected) => {
  const { code, out } = await slip(`--review "${value}"`)
  expect([code, JSON.parse(out)]).toEqual([0, expected])
})

test.concurrent("--command writes the parsed bytes", async () => {
  const { code, out } = await slip('--command "1B 70 00 19 fa"')
  expect([code, latin(out)]).toEqual([0, "\x1bp\x00\x19\xfa"])
})

test.concurrent.each([
  [/^Invalid byte at position 2/, () => '--command "1B ZZ"'],
  [
    /^Image too long to print$/,
    () =>
      save({
        kind: "image",
        imagePath: save(
          png(1, 11, () => 0),
          "png",
        ),
      }),
  ],
  [
    /is not JSON in UTF-8/,
    () => save(Buffer.from('{"content": "Café"}', "latin1")),
  ],
])("refuses with %s, no bytes and exit 1", async (message, args) => {
  const { code, out, err } = await slip(args())
  expect([code, out.length]).toEqual([1, 0])
  expect(err).toMatch(message)
})

test.concurrent("--bill prints a line of JSON for each job", async () => {
  const jobs = [
    "Rice 120.00\nDal 145.00\nTotal 265.00",
    "Rice 120\nOil 160\nTotal 120",
    "Flat 3\nSector 12",
    "Tea 2 x 15\n--cut--\nBun 20\nTotal 20",
  ].map((content) => save({ content }))
  const { code, out } = await slip(`--bill ${jobs.join(" ")}`)
  expect(code).toBe(0)
  expect(String(out).split("\n")).toEqual([
    '{"total": "265.00", "due": "265.00", "disputed": false, "addedUp": "Rice 120.00\\nDal 145.00\\nTotal 265.00"}',
    '{"total": "120", "due": null, "disputed": true, "addedUp": "Rice 120\\nOil 160\\nTotal 280"}',
    '{"total": null, "due": null, "disputed": false, "addedUp": "Flat 3\\nSector 12"}',
    '{"total": null, "due": null, "disputed": false, "addedUp": "Tea 2 x 15 30\\nTotal 30\\n--cut--\\nBun 20\\nTotal 20"}',
    "",
  ])
})
