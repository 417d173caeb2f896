import { DATE_FORMATS, deviceMoment, writeMoment } from "@/lib/calendar/dates"
import { LANGUAGES } from "@/lib/locales/languages"

const at = (iso, offset = "+00:00") => ({ date: new Date(iso), offset })
const AFTERNOON = at("2025-03-04T14:05:00Z")

const WORDS = {
  en: ["Mar", "PM"],
  ta: ["மார்.", "பிற்பகல்"],
  es: ["mar", "PM"],
  id: ["Mar", "PM"],
  ja: ["3月", "午後"],
  ms: ["Mac", "PM"],
  pt: ["mar", "PM"],
  bn: ["মার্চ", "অপরাহ্ন"],
  ru: ["мар.", "ПП"],
  it: ["mar", "PM"],
  fr: ["mars", "PM"],
}

test.each(LANGUAGES)("the seven formats in %s, with digits 0-9", (language) => {
  const [month, pm] = WORDS[language]
  expect(
    DATE_FORMATS.map((format) => writeMoment(AFTERNOON, format, language)),
  ).toEqual([
    `04-03-2025 02:05 ${pm}`,
    `04-03-2025 14:05 ${pm}`,
    `04/03/2025 02:05 ${pm}`,
    "04/03/2025 14:05",
    `03-04-2025 02:05 ${pm}`,
    "04-03-2025 14:05",
    `${month} 04 2025`,
  ])
})

test.each([
  ["+00:00", "31/12/2024 11:30 PM"],
  ["+00:30", "01/01/2025 12:00 AM"],
  ["+05:45", "01/01/2025 05:15 AM"],
  ["+14:00", "01/01/2025 01:30 PM"],
  ["-03:30", "31/12/2024 08:00 PM"],
  ["-11:00", "31/12/2024 12:30 PM"],
])("the last half hour of 2024 in UTC, at %s", (offset, written) => {
  const moment = at("2024-12-31T23:30:00Z", offset)
  expect(writeMoment(moment, "dd/MM/yyyy hh:mm a", "en")).toBe(written)
})

test.each([
  [0, "+00:00"],
  [-330, "+05:30"],
  [210, "-03:30"],
  [600, "-10:00"],
])("a device %i minutes behind UTC is at %s", (minutes, offset) => {
  const date = Object.assign(new Date(0), { getTimezoneOffset: () => minutes })
  expect(deviceMoment(date)).toEqual({ date, offset })
})
