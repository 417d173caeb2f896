import path from "node:path"

import { languageOfJob, readJob } from "@/scripts/job-file"

const read = (job) => readJob(job, path.resolve("jobs"))

test.each([
  [{ content: "Hi" }],
  [
    {
      content: "Hi",
      kind: null,
      imagePath: null,
      now: null,
      locale: null,
      pace: null,
      settings: null,
    },
  ],
])("what %j leaves out takes its default", (job) => {
  expect(read(job)).toMatchObject({
    order: { kind: "text", copies: 1, options: { align: "left", number: 1 } },
    setup: { paperWidthDots: 384, codePage: 437, feedLines: 4, pace: "normal" },
  })
})

test.each([
  "2025-03-03T14:05:00+05:30",
  "2025-03-03T14:05:00.123456-0800",
  "2025-03-03 14:05:00+07",
  "2025-03-03 14:05:00 -0330",
  "2025-03-03t14:05z",
  "2025-03-03T14:05",
])("%s prints as it is written", (now) => {
  expect(read({ now }).order.options.date).toBe("03/03/2025 14:05")
})

test("a default text's picture is a path from the job's folder", () => {
  const settings = { defaultTextPicture: "logo.png", secondTextQr: "pay {no}" }
  expect(read({ settings }).order.options).toMatchObject({
    top: { picture: path.resolve("jobs/logo.png"), text: "" },
    bottom: { picture: null, qr: "pay {no}" },
  })
})

test("commands are attached, and one that the editor refuses is named", () => {
  const job = (value) => ({ commands: [{ value, attachment: "afterJob" }] })
  const [{ bytes }] = read(job("1B 70 00 19 FA")).setup.attached.afterJob
  expect([...bytes]).toEqual([0x1b, 0x70, 0, 0x19, 0xfa])
  expect(() => read(job("1B ZZ"))).toThrow(
    "commands.0: Invalid byte at position 2",
  )
  expect(() => read(job("1B 70 00"))).toThrow(/^commands.0: .*unfinished/)
})

test.each([
  ["ar-EG", "right", "en"],
  ["he_IL.UTF-8", "right", "en"],
  ["iw", "right", "en"],
  ["ur-PK", "right", "en"],
  ["pt_BR", "left", "pt"],
  ["TA-in", "left", "ta"],
  ["in-ID", "left", "id"],
])("a device in %s aligns %s and speaks %s", (locale, align, language) => {
  expect(read({ locale }).order.options.align).toBe(align)
  expect(languageOfJob({ locale })).toBe(language)
})

test("the settings win over the device", () => {
  const { options } = read({
    locale: "ar",
    now: "2025-03-03",
    settings: { align: "left", language: "fr-FR", dateFormat: "MMM dd yyyy" },
  }).order
  expect(options).toMatchObject({ align: "left", date: "mars 03 2025" })
})

test("a look may be given in part, and copies are clamped", () => {
  const { order } = read({
    settings: {
      copies: 99,
      defaultText: "Shop",
      defaultTextLook: { bold: true },
    },
  })
  expect(order.copies).toBe(10)
  expect(order.options.top).toMatchObject({
    bold: true,
    size: "S",
    align: null,
  })
})

test("a picture's path starts at the job's folder", () => {
  const { order } = read({ kind: "image", imagePath: "logo.png" })
  expect(order.imagePath).toBe(path.resolve("jobs", "logo.png"))
})

test.each([
  [{ now: "03/04/2025 14:05" }, /^now: Expected a time like/],
  [{ now: "2025-02-30T10:00Z" }, /^now: /],
  [{ locale: "" }, /^locale: Expected a language tag/],
  [{ copies: 3 }, /^copies: Unknown field.*settings/],
  [{ settings: { cut: true } }, /^settings.cut: Unknown field.*cutAtEnd/],
  [{ settings: { paperWidthDots: 58 } }, /^settings.paperWidthDots: .*384/],
  [{ settings: { defaultTextLook: { size: "XL" } } }, /size to "XL"/],
  [{ settings: { defaultText: "x".repeat(1001) } }, /^defaultTextTooLong$/],
  ["Hello", /^job: Expected an object/],
  [[{ content: "Hi" }], /^job: Expected an object/],
  [[], /^job: Expected an object/],
])("wrong job %# is refused by its field", (job, message) => {
  expect(() => read(job)).toThrow(message)
})

test("a job names its printer's picture command, or gets GS v 0", () => {
  const commandOf = (settings) => read({ settings }).setup.pictureCommand
  expect(commandOf({})).toBe("raster")
  expect(commandOf({ pictureCommand: "columns" })).toBe("columns")
  expect(() => commandOf({ pictureCommand: "ESC *" })).toThrow(
    /^settings.pictureCommand: /,
  )
})
