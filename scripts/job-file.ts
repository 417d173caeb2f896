import path from "node:path"

import * as v from "valibot"

import { composeSetup, composeSlip, withNumber } from "@/lib/compose"
import { deviceMoment, type Moment } from "@/lib/dates"
import { type Language, languageFor } from "@/lib/languages"
import { Failure } from "@/lib/print/failure"
import { PACES } from "@/lib/print/pacer"
import { type Setup, type Slip, SLIP_KINDS } from "@/lib/print/slip"
import { defaultSettings, settingsSchema } from "@/lib/settings"

const OFFSET = /(Z|[+-]\d\d:?\d\d)$/i

const isMoment = (now: string): boolean => !Number.isNaN(Date.parse(now))

const localeSchema = v.object({
  locale: v.optional(v.string(), "en"),
  settings: v.optional(v.object({ language: v.nullish(v.string()) }), {}),
})

const jobSchema = v.strictObject({
  kind: v.optional(v.picklist(SLIP_KINDS), "text"),
  content: v.nullish(v.string(), ""),
  imagePath: v.nullish(v.string(), null),
  now: v.optional(
    v.pipe(
      v.string(),
      v.check(isMoment, "Expected a time like 2025-03-03T14:05:00+05:30"),
    ),
  ),
  locale: localeSchema.entries.locale,
  pace: v.optional(v.picklist(PACES)),
  settings: v.optional(
    v.partial(
      v.strictObject({
        ...settingsSchema.entries,
        language: v.nullable(v.string()),
      }),
    ),
    {},
  ),
})

export function languageOfJob(json: unknown): Language {
  const { locale, settings } = v.parse(
    v.fallback(localeSchema, { locale: "en", settings: {} }),
    json,
  )
  return languageFor([settings.language ?? locale])
}

function isRightToLeft(tag: string): boolean {
  const { script } = new Intl.Locale(tag.replace("_", "-")).maximize()
  return ["Arab", "Hebr", "Thaa", "Syrc", "Nkoo", "Adlm"].includes(script ?? "")
}

function momentOf(now: string | undefined): Moment {
  const date = now ? new Date(now) : new Date()
  const offset = now?.match(OFFSET)?.[0].toUpperCase()
  if (!offset) return deviceMoment(date)
  // date-fns-tz goes through the local zone, whose skipped hour would shift it.
  process.env.TZ = "UTC"
  return { date, offset }
}

/** A relative `imagePath` starts at `folder`. Throws for a field that is wrong. */
export function readJob(
  json: unknown,
  folder: string,
): { slip: Slip; setup: Setup } {
  const parsed = v.safeParse(jobSchema, json)
  if (!parsed.success) {
    const [issue] = parsed.issues
    const field = v.getDotPath(issue) ?? "job"
    if (issue.type === "check" && field.endsWith("Text"))
      throw new Failure("defaultTextTooLong")
    throw new Error(`${field}: ${issue.message}`)
  }

  const { kind, content, imagePath, now, locale, pace } = parsed.output
  const settings = {
    ...defaultSettings(isRightToLeft(locale)),
    ...parsed.output.settings,
    ...(pace && { pace }),
    language: languageOfJob(json),
  }
  const source = {
    kind,
    content,
    imagePath: imagePath && path.resolve(folder, imagePath),
  }
  const slip = composeSlip(source, settings, momentOf(now), settings.language)
  return {
    slip: withNumber(slip, settings.nextSlipNumber),
    setup: composeSetup(settings, []),
  }
}
