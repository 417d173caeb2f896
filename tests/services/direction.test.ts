import { killApp, load, phone } from "@/tests/support/phone"

/** Starts the app, and again for each reload. Resolves with its direction. */
async function start(locale: string): Promise<"rtl" | "ltr"> {
  phone.system.locales = [locale]
  const { reloads } = phone.system
  killApp()
  const { applyDirection, isMirrored } = load("@/services/direction")
  await applyDirection(
    load("@/services/device-locale").deviceIsRightToLeft(),
    async () => {},
  )
  if (phone.system.reloads > reloads && reloads < 10) return start(locale)
  return isMirrored() ? "rtl" : "ltr"
}

test("a left-to-right phone never reloads", async () => {
  expect(await start("ta-IN")).toBe("ltr")
  expect(phone.system.reloads).toBe(0)
})

test("each change of direction takes one reload", async () => {
  const seen = []
  for (const locale of ["ar-EG", "he-IL", "en-US", "en-US", "ar-EG"])
    seen.push([await start(locale), phone.system.reloads])
  expect(seen).toEqual([
    ["rtl", 1],
    ["rtl", 1],
    ["ltr", 2],
    ["ltr", 2],
    ["rtl", 3],
  ])
})

test("a reload that does not take is not repeated", async () => {
  phone.system.keepsDirection = false
  await start("ar-EG")
  expect(await start("ar-EG")).toBe("ltr")
  expect(phone.system.reloads).toBe(1)
})

test("with no way to note a reload, it waits for the next launch", async () => {
  phone.faults.add("values.write")
  await expect(start("ar-EG")).rejects.toThrow("disk is full")
  phone.faults.clear()
  expect(await start("ar-EG")).toBe("rtl")
  expect(phone.system.reloads).toBe(0)
})
