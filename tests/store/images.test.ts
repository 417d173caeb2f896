import { PNG } from "pngjs"
import { create } from "qrcode"

import { BLACK, halfBlack, WHITE } from "@/tests/support/fake-images"
import { killApp, load, phone } from "@/tests/support/phone"
import { declaring, wholeFiles } from "@/tests/support/picture-files"
import {
  cachedFiles,
  DAY_MS,
  IMAGES,
  keptImages,
  pastEntry,
} from "@/tests/support/stored-data"

const draftImage = () => load("@/store/draft").useDraft.getState().imagePath
const sales = () => load("@/store/sales")
const history = () => load("@/store/history")

async function pick(photo, source = "gallery") {
  phone.images.next = photo
  await load("@/store/picked-image").pickImage(source)
  return draftImage()
}

const kept = (path: string) =>
  PNG.sync.read(Buffer.from(phone.files.read(IMAGES + path)))

afterEach(() => {
  expect(phone.images.heldBitmaps()).toBe(0)
  if (!phone.faults.has("files.delete")) expect(cachedFiles()).toEqual([])
})

describe("importing", () => {
  test.each([
    ["a photo is shrunk to the widest paper", 4000, 3000, 576, 432],
    ["a small picture is not enlarged", 100, 50, 100, 50],
    ["a thin strip keeps one row", 9000, 2, 576, 1],
    ["the longest that prints is taken", 48, 500, 48, 500],
  ])("%s", async (_, width, height, keptWidth, keptHeight) => {
    const png = kept(await pick(halfBlack(width, height)))
    expect([png.width, png.height]).toEqual([keptWidth, keptHeight])
  })

  test("a sideways photo is turned upright", async () => {
    const png = kept(await pick({ ...halfBlack(800, 600), isSideways: true }))
    expect([png.width, png.height]).toEqual([576, 768])
    expect([png.data[575 * 4], png.data.at(-4)]).toEqual([0, 255])
  })

  test("transparency is kept", async () => {
    const png = kept(await pick(halfBlack(100, 50, 0)))
    expect([png.data[3], png.data.at(-1)]).toEqual([255, 0])
  })

  test("backing out changes nothing", async () => {
    const before = await pick(halfBlack(10, 10))
    expect(await pick(null)).toBe(before)
    expect(keptImages()).toEqual([before])
  })

  test("a large photo is never decoded whole, and leaves no copy", async () => {
    const png = kept(await pick({ ...halfBlack(8160, 6120), isSideways: true }))
    expect([png.width, png.height]).toEqual([576, 768])
    expect(phone.images.largestDecoded).toBe(1152 * 1536)
    expect(phone.images.loadedCopies.size).toBe(0)
  })

  test("a large animation gives its first frame", async () => {
    const png = kept(await pick({ ...halfBlack(2400, 600), isAnimated: true }))
    expect([png.width, png.height]).toEqual([576, 144])
  })

  test("the camera offers a crop, and the gallery does not", async () => {
    phone.images.cropped = halfBlack(20, 10)
    expect(kept(await pick(halfBlack(40, 40), "camera")).width).toBe(20)
    expect(kept(await pick(halfBlack(40, 40), "gallery")).width).toBe(40)
  })

  test("a copy that cannot be deleted does not undo the import", async () => {
    phone.faults.add("files.delete")
    const path = await pick(halfBlack(10, 10))
    expect(keptImages()).toEqual([path])
  })

  test("a file outside the picker's folders is never deleted", () => {
    const { discardTemporary } = load("@/services/image-files")
    const font = `${load("expo-file-system").Paths.cache.uri}font.ttf`
    for (const uri of ["file:///storage/emulated/0/DCIM/bill.jpg", font]) {
      phone.files.write(uri, Uint8Array.of(1))
      discardTemporary(uri)
      expect(phone.files.remove(uri)).toBe(true)
    }
  })
})

describe("a pick during which Android closes the screens", () => {
  const LOGO = { key: "defaultText", use: "logo" }
  const importer = () => load("@/services/image-import")

  /** Resolves, once the picker is open, with the pick's own promise. */
  async function leaveOpen(source, interruption, photo) {
    Object.assign(phone.images, { next: photo, interruption })
    const answer = importer().chooseImage(source, LOGO)
    await new Promise(setImmediate)
    return { answer }
  }

  test.each([
    ["camera", "resultLost"],
    ["camera", "resultKept"],
    ["gallery", "resultKept"],
  ])("is recovered once from the %s, with its purpose: %s", async (...how) => {
    await leaveOpen(...how, halfBlack(30, 10))
    killApp()
    const { uri, purpose } = await importer().interruptedPick()
    expect(purpose).toEqual(LOGO)
    expect(await importer().interruptedPick()).toBeNull()
    expect(kept(await importer().importImage(uri, 384)).width).toBe(30)
  })

  test("gives nothing if no photo was taken, whatever an earlier pick left", async () => {
    phone.images.next = halfBlack(30, 10)
    const earlier = await importer().chooseImage("gallery")
    jest.advanceTimersByTime(5000)
    await leaveOpen("camera", "resultLost", null)
    killApp()
    expect(await importer().interruptedPick()).toBeNull()
    load("@/services/image-files").discardTemporary(earlier)
  })

  test("stops waiting if the app lives on, and the next pick opens at once", async () => {
    const { answer } = await leaveOpen("gallery", "resultLost", halfBlack(9, 9))
    expect(await importer().interruptedPick()).toBeNull()
    expect(await answer).toBeNull()
    expect(kept(await pick(halfBlack(30, 10))).width).toBe(30)
  })
})

describe("reading a code from a chosen picture", () => {
  const PAYMENT = "upi://pay?pa=shop@bank&pn=São João "

  function read(content, moduleSide = 12) {
    const { size, data } = create(content).modules
    const at = (x, y) => {
      const [column, row] = [x, y].map((z) =>
        Math.floor((z - 900) / moduleSide),
      )
      const isInside =
        Math.min(column, row) >= 0 && Math.max(column, row) < size
      return isInside && data[row * size + column] ? BLACK : WHITE
    }
    const uri = phone.images.shared({ width: 3000, height: 1500, at })
    return load("@/services/image-import").readQrCode(uri)
  }

  test.each([12, 7])(
    "gives its exact text, at %i pixels a module",
    async (side) => {
      expect(await read(PAYMENT, side)).toBe(PAYMENT)
      expect(keptImages()).toEqual([])
    },
  )

  test("gives null if it is too fine, or is not text", async () => {
    expect(await read(PAYMENT, 2)).toBeNull()
    const data = Uint8Array.of(0x41, 0xe9, 0xff)
    expect(await read([{ mode: "byte", data }])).toBeNull()
  })
})

describe("a refused picture keeps the one before", () => {
  const small = halfBlack(10, 10)

  test.each([
    ["too long", "imageTooLong", { next: halfBlack(48, 501) }],
    [
      "too long once upright",
      "imageTooLong",
      { next: { ...halfBlack(5000, 100), isSideways: true } },
    ],
    ["damaged", "imageUnreadable", { next: "damaged" }],
    ["camera refused", "cameraDenied", { allowsCamera: false }],
    ["storage refused on Android 9", "cameraDenied", { allowsStorage: false }],
    ["no camera app", "unexpected", { hasCameraApp: false }],
  ])("%s", async (_, code, situation) => {
    const before = await pick(small)
    Object.assign(phone.images, situation)
    await expect(pick(phone.images.next, "camera")).rejects.toMatchObject({
      code,
    })
    expect([draftImage(), keptImages()]).toEqual([before, [before]])
  })

  async function expectRefusal(photo, code) {
    const before = await pick(small)
    phone.images.decodes = 0
    await expect(pick(photo)).rejects.toMatchObject({ code })
    expect([draftImage(), keptImages()]).toEqual([before, [before]])
  }

  test.each(["jpeg", "png", "webp", "gif"])(
    "half of a %s, which Android would decode",
    async (format) => {
      const whole = wholeFiles((await globalThis.loadEngines()).canvasKit)[
        format
      ]
      const file = whole.slice(0, whole.length / 2)
      await expectRefusal({ ...halfBlack(64, 64), file }, "imageUnreadable")
      expect(phone.images.decodes).toBe(0)
    },
  )

  test("a PNG of full length with one wrong bit among its pixels", async () => {
    const file = wholeFiles((await globalThis.loadEngines()).canvasKit).png
    file[file.length >> 1] ^= 1
    await expectRefusal({ ...halfBlack(64, 64), file }, "imageUnreadable")
    expect(phone.images.decodes).toBe(0)
  })

  test("a tiny file that declares 20000×20000", async () => {
    const file = declaring(20000, 20000)
    await expectRefusal({ ...small, file }, "imageTooLarge")
    expect(phone.images.decodes).toBe(0)
  })

  test("a whole photo that the phone lacks the memory for", async () => {
    phone.images.mostPixels = 1e5
    await expectRefusal(halfBlack(16320, 12240), "imageNoMemory")
  })

  test("a file that the phone lacks the memory to read", async () => {
    phone.faults.add("files.memory")
    await expect(pick(small)).rejects.toMatchObject({ code: "imageNoMemory" })
  })

  test("one that would print nothing", async () => {
    await expectRefusal({ ...small, at: () => WHITE }, "imageBlank")
  })

  test("the phone is full before the picker's copy", async () => {
    const before = await pick(small)
    phone.faults.add("files.write")
    await expect(pick(small)).rejects.toMatchObject({ code: "storage" })
    expect([draftImage(), keptImages()]).toEqual([before, [before]])
  })

  test("the phone is full after it", async () => {
    const { chooseImage, importImage } = load("@/services/image-import")
    phone.images.next = small
    const uri = await chooseImage("gallery")
    phone.faults.add("files.write")
    await expect(importImage(uri, 384)).rejects.toMatchObject({
      code: "storage",
    })
    expect(keptImages()).toEqual([])
  })
})

describe("an image file", () => {
  async function printed(...ages: number[]) {
    const imagePath = await pick(halfBlack(10, 10))
    const entries = ages.map((age) =>
      pastEntry(`${imagePath} ${age}`, age, { kind: "image", imagePath }),
    )
    for (const entry of entries) await history().saveEntry(entry)
    await load("@/store/picked-image").removeDraftImage()
    return entries
  }

  test("goes when the draft's picture is replaced unprinted", async () => {
    await pick(halfBlack(10, 10))
    const second = await pick(halfBlack(20, 10))
    expect(keptImages()).toEqual([second])
  })

  test("goes with its last entry", async () => {
    const [first, second] = await printed(0, 1)
    async function deleteForGood(entry) {
      const { release } = await sales().deleteEntry(entry)
      release()
      await new Promise(setImmediate)
    }
    await deleteForGood(first)
    expect(keptImages()).toEqual([second.imagePath])
    await deleteForGood(second)
    expect(keptImages()).toEqual([])
  })

  test("stays while the draft shows it", async () => {
    const [{ imagePath }] = await printed(0)
    await load("@/store/draft").changeDraft({ imagePath })
    await sales().clearHistory()
    expect(keptImages()).toEqual([imagePath])
  })

  test("goes with Clear all, also if its entry was hidden", async () => {
    await printed(10 * DAY_MS)
    await sales().clearHistory()
    expect(keptImages()).toEqual([])
  })

  test("is purged after 30 days, unless reprinted since", async () => {
    // A first launch, so that the clock is not doubted.
    await history().purgeHistory()
    await printed(30 * DAY_MS + 1)
    const [, reprint] = await printed(40 * DAY_MS, 30 * DAY_MS - 1)
    await history().purgeHistory()
    expect(keptImages()).toEqual([reprint.imagePath])
    expect(phone.database.rows("SELECT id FROM history")).toEqual([
      { id: reprint.id },
    ])
  })
})
