import { checkFile } from "@/lib/raster/picture-file"
import { declaring, wholeFiles } from "@/tests/support/picture-files"
import { image, loadKit, print } from "@/tests/support/slips"

const failure = (file) =>
  print(image(file)).then(
    () => null,
    ({ code }) => code,
  )

function verdict(file) {
  try {
    return checkFile(file, 384)
  } catch ({ code }) {
    return code
  }
}

describe.each(["jpeg", "png", "webp", "gif"])("a %s", (format) => {
  test("prints whole, with other data after it too", async () => {
    const file = wholeFiles(await loadKit())[format]
    for (const bytes of [file, Buffer.concat([file, Buffer.alloc(99, 7)])])
      expect((await print(image(bytes))).paper.rows).toBe(384)
  })

  test("is damaged wherever it is cut short", async () => {
    const file = wholeFiles(await loadKit())[format]
    expect(await failure(file.slice(0, file.length / 2))).toBe(
      "imageUnreadable",
    )
    for (let length = 0; length < file.length - 4; length += 7)
      expect(verdict(new Uint8Array(file.subarray(0, length)))).toBe(
        "imageUnreadable",
      )
  })
})

test("a phone's HEIC is judged by its boxes", () => {
  const box = (name, ...parts) => {
    const body = Buffer.concat([Buffer.alloc(4), Buffer.from(name), ...parts])
    body.writeUInt32BE(body.length)
    return body
  }
  const size = Buffer.from("0000000000000fa000000bb8", "hex")
  const file = Buffer.concat([
    box("ftyp", Buffer.from("heic\0\0\0\0mif1heic")),
    box("meta", Buffer.alloc(4), box("iprp", box("ipco", box("ispe", size)))),
    box("mdat", Buffer.alloc(500)),
  ])
  expect(verdict(file)).toEqual({ width: 4000, height: 3000 })
  expect(verdict(file.subarray(0, 400))).toBe("imageUnreadable")
})

test.each([
  ["20000×20000", declaring(20000, 20000), "imageTooLarge"],
  ["one pixel over the limit", declaring(250_000_001, 1), "imageTooLarge"],
  ["over 100 MB", new Uint8Array(100e6 + 1), "imageTooLarge"],
  ["400×500000", declaring(400, 500_000), "imageTooLong"],
  ["no pixels", declaring(0, 0), "imageUnreadable"],
  ["a drawing", Buffer.from('<svg width="9" height="9"/>'), "imageUnreadable"],
])("%s is refused undecoded", async (_, file, code) => {
  expect([verdict(file), await failure(file)]).toEqual([code, code])
})

test("a 200-megapixel camera's picture is within the limit", () => {
  const size = { width: 16320, height: 12240 }
  expect(verdict(declaring(size.width, size.height))).toEqual(size)
})
