import { halfBlack } from "@/tests/support/fake-images"
import { load, phone } from "@/tests/support/phone"
import { keptImages, pastEntry } from "@/tests/support/stored-data"

const pictures = () => load("@/store/default-text-picture")
const settings = () => load("@/store/settings").useSettings.getState()

async function pick(key, picture = halfBlack(96, 48)) {
  phone.images.next = picture
  const uri = await load("@/services/image-import").chooseImage("gallery", {
    key,
    use: "logo",
  })
  await pictures().takeDefaultTextPicture(key, uri)
  return settings()[`${key}Picture`]
}

test("a file is kept while the settings name it", async () => {
  const top = await pick("defaultText")
  await pick("secondText")
  const bottom = await pick("secondText")
  expect(keptImages().sort()).toEqual([top, bottom].sort())
  await pictures().setDefaultTextPicture("defaultText", null)
  expect(keptImages()).toEqual([bottom])
  expect(load("@/store/draft").useDraft.getState().imagePath).toBeNull()
})

test.each(["top", "bottom"])(
  "a file is kept while an entry has it at the %s",
  async (end) => {
    const old = await pick("defaultText")
    const entry = pastEntry("Tea", 1000)
    const logo = {
      ...settings().defaultTextLook,
      picture: old,
      text: "",
      qr: "",
    }
    await load("@/services/storage/history").putEntry({
      ...entry,
      options: { ...entry.options, [end]: logo },
    })
    const current = await pick("defaultText")
    expect(keptImages().sort()).toEqual([old, current].sort())
    await load("@/store/sales").clearHistory()
    expect(keptImages()).toEqual([current])
  },
)

test("a picture that cannot print, or be stored, leaves the old one", async () => {
  const old = await pick("defaultText")
  await expect(pick("defaultText", halfBlack(8, 200))).rejects.toMatchObject({
    code: "imageTooLong",
  })
  phone.faults.add("values.write")
  await expect(pick("defaultText")).rejects.toMatchObject({ code: "storage" })
  expect(settings().defaultTextPicture).toBe(old)
  expect(keptImages()).toEqual([old])
})
