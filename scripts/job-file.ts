import { readFile } from "node:fs/promises"
import path from "node:path"

import { isValid } from "date-fns/isValid"
import { parseISO } from "date-fns/parseISO"
import * as v from "valibot"

import { deviceMoment, type Moment } from "@/lib/calendar/dates"
import { composeSetup } from "@/lib/commands/attached"
import { ATTACHMENTS } from "@/lib/commands/custom-command"
import { describeParseError } from "@/lib/commands/parse"
import { reviewCommand } from "@/lib/commands/review"
import type { Setup } from "@/lib/escpos/encoder"
import { Failure } from "@/lib/failure"
import { type Language, languageFor } from "@/lib/locales/languages"
import { createTranslator } from "@/lib/locales/translator"
import { render } from "@/lib/message"
import { TREATMENTS } from "@/lib/raster/picture"
import { type Look } from "@/lib/default-text-settings"
import { defaultSettings, PACES, settingsSchema } from "@/lib/settings"
import { composeOrder, withNumber } from "@/lib/slip/compose"
import { type Order, SLIP_KINDS } from "@/lib/slip/slip"

// Only ISO 8601, since 03/04/2025 could be either of two days.
const MOMENT =
  /^\d{4}-\d\d-\d\d(?:[T ]\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?(Z|[+-](?:0\d|1[0-4])(?::?\d\d)?)?)?$/

const nowSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.transform((now) => now.replace(/ (?=[Z+-])/, "")),
  v.check(
    (now) => MOMENT.test(now) && isValid(parseISO(now)),
    "Expected a time like 2025-03-03T14:05:00+05:30",
  ),
)

/** Also takes a shell's `pt_BR.UTF-8`. */
const tagSchema = v.pipe(
  v.string(),
  v.transform((tag) => tag.trim().split(/[.@]/)[0].replaceAll("_", "-")),
  v.regex(/^[a-z]{2,3}(-[a-z\d]+)*$/i, "Expected a language tag like en-US"),
)

const languageSchema = v.object({
  locale: v.nullish(tagSchema, "en"),
  settings: v.nullish(v.object({ language: v.nullish(tagSchema) }), {}),
})

/** The app mends a stored look that is wrong. A job file is told instead. */
const lookSchema: v.GenericSchema<unknown, Look> = v.pipe(
  v.record(v.string(), v.unknown()),
  v.rawTransform(({ dataset: { value: given }, addIssue }) => {
    const look = v.parse(settingsSchema.entries.defaultTextLook, given)
    for (const [key, value] of Object.entries(given)) {
      if (value === look[key as keyof Look]) continue
      addIssue({ message: `Cannot set ${key} to ${JSON.stringify(value)}` })
    }
    return look
  }),
)

function fields<Entries extends v.ObjectEntries>(
  entries: Entries,
): v.StrictObjectSchema<Entries, v.ErrorMessage<v.StrictObjectIssue>> {
  const known = Object.keys(entries).join(", ")
  return v.strictObject(entries, ({ expected }) =>
    expected === "never"
      ? `Unknown field. The fields here are ${known}`
      : "Expected an object",
  )
}

/** Refuses what the editor would not save. */
const commandSchema = v.pipe(
  fields({ value: v.string(), attachment: v.picklist(ATTACHMENTS) }),
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return
    const { value, attachment } = dataset.value
    const { parsed, cannotAttach } = reviewCommand(value)
    const refusal = parsed.ok
      ? attachment !== "none" && cannotAttach
      : describeParseError(parsed.error)
    if (refusal) addIssue({ message: render(refusal, createTranslator().t) })
  }),
)

const jobSchema = fields({
  kind: v.nullish(v.picklist(SLIP_KINDS), "text"),
  content: v.nullish(v.string(), ""),
  imagePath: v.nullish(v.string(), null),
  treatment: v.nullish(v.picklist(TREATMENTS), "auto"),
  now: v.nullish(nowSchema),
  locale: languageSchema.entries.locale,
  pace: v.nullish(v.picklist(PACES)),
  commands: v.nullish(v.array(commandSchema), []),
  settings: v.nullish(
    v.partial(
      fields({
        ...settingsSchema.entries,
        defaultTextLook: lookSchema,
        secondTextLook: lookSchema,
        language: v.nullable(tagSchema),
      }),
    ),
    {},
  ),
})

/** Refuses other encodings than UTF-8, whose letters would print as boxes. */
export async function readJson(file: string): Promise<unknown> {
  const bytes = await readFile(file)
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes))
  } catch (error) {
    const { message } = error as Error
    throw new Error(`${path.basename(file)} is not JSON in UTF-8: ${message}`)
  }
}

export function languageOfJob(json: unknown): Language {
  const { locale, settings } = v.parse(
    v.fallback(languageSchema, { locale: "en", settings: {} }),
    json,
  )
  return languageFor([settings.language ?? locale])
}

function isRightToLeft(tag: string): boolean {
  const { script } = new Intl.Locale(tag).maximize()
  return ["Arab", "Hebr", "Thaa", "Syrc", "Nkoo", "Adlm"].includes(script ?? "")
}

function momentOf(now: string | null | undefined): Moment {
  const date = now ? parseISO(now) : new Date()
  const offset = now?.match(MOMENT)?.[1]
  if (!offset) return deviceMoment(date)
  // date-fns-tz goes through the local zone, whose skipped hour would shift it.
  process.env.TZ = "UTC"
  return { date, offset }
}

/** A relative path starts at `folder`. Throws for a field that is wrong. */
export function readJob(
  json: unknown,
  folder: string,
): { order: Order; setup: Setup } {
  if (Array.isArray(json)) throw new Error("job: Expected an object")
  const parsed = v.safeParse(jobSchema, json)
  if (!parsed.success) {
    const [issue] = parsed.issues
    const field = v.getDotPath(issue) ?? "job"
    if (issue.type === "check" && field.endsWith("Qr"))
      throw new Failure("qrTooLong")
    if (issue.type === "check" && field.endsWith("Text"))
      throw new Failure("defaultTextTooLong")
    throw new Error(`${field}: ${issue.message}`)
  }

  const { kind, content, imagePath, treatment, now, locale, pace } =
    parsed.output
  const given = parsed.output.settings
  const resolve = (file?: string | null): string | null =>
    file ? path.resolve(folder, file) : null
  const settings = {
    ...defaultSettings(isRightToLeft(locale)),
    ...given,
    defaultTextPicture: resolve(given.defaultTextPicture),
    secondTextPicture: resolve(given.secondTextPicture),
    ...(pace && { pace }),
    language: languageOfJob(json),
  }
  const source = {
    kind,
    content,
    treatment,
    imagePath: resolve(imagePath),
  }
  const order = composeOrder(source, settings, momentOf(now), settings.language)
  return {
    order: withNumber(order, settings.nextSlipNumber),
    setup: composeSetup(settings, parsed.output.commands),
  }
}
