import {
  codesOn,
  missingFrom,
  wordsOn,
} from "@/scripts/bench/documents/readers"
import { seeded } from "@/scripts/bench/documents/sketch"
import { draw, heading, shareOf, sketched } from "@/tests/lib/raster/sketches"
import { inkOf } from "@/tests/support/slips"

const HEIGHT = 1536
const [LEFT, TOP, WIDE, TALL] = [120, 120, 900, 900]
const LINES = ["Rice 120.00", "Butter 64.50", "Soap 38.25", "Total 222.75"]
const WORDS = LINES.join(" ").split(" ")
const RULING = "rgba(85, 136, 170, 0.45)"

const bare = () => {}

const ruled = (pitch) => (sketch) => {
  for (let down = pitch; down < TALL; down += pitch)
    sketch.fill([LEFT, TOP + down, WIDE, 3], RULING)
}

const squared = (pitch) => (sketch) => {
  ruled(pitch)(sketch)
  for (let across = pitch; across < WIDE; across += pitch)
    sketch.fill([LEFT + across, TOP, 3, TALL], RULING)
}

function speckled(sketch) {
  const random = seeded(1)
  for (let count = 0; count < 6000; count++) {
    const place = [1152 * random() - 10, HEIGHT * random() - 10, 20, 20]
    sketch.fill(place, count % 2 ? "#8a8580" : "#141210", 10)
  }
}

/** A list on a sheet that lies on a table in uneven light. */
async function printedNote({
  paper = bare,
  table = bare,
  degrees = 1,
  colours = ["#23338c"],
  treatment = "auto",
}) {
  function paint(sketch) {
    table(sketch)
    sketch.canvas.save()
    sketch.canvas.rotate(degrees, 576, 570)
    sketch.fill([LEFT, TOP, WIDE, TALL], "#ebe8de")
    paper(sketch)
    LINES.forEach((line, at) =>
      sketch.write(line, 220, 300 + 120 * at, {
        size: 72,
        colour: colours[at % colours.length],
      }),
    )
    sketch.canvas.restore()
    sketch.fill([0, 0, 1152, HEIGHT], ["rgba(0,0,0,0)", "rgba(10,5,0,0.45)"])
  }
  const drawn = await draw(
    await sketched("#3a3632", HEIGHT, paint, 80, 10),
    treatment,
  )
  expect(drawn.treatment).toBe("document")
  return drawn.bitmap
}

function form(sketch) {
  for (let down = 80; down < TALL; down += 120)
    sketch.fill([LEFT, TOP + down, WIDE, 4], "#222222")
  sketch.fill([800, TOP, 4, TALL], "#222222")
}

describe.each([0, 1.5])("at %f degrees, a note", (degrees) => {
  test.each([
    ["on lined paper", { paper: ruled(60) }],
    ["on large squares", { paper: squared(54) }],
    ["on small squares", { paper: squared(39) }],
    ["in a printed form", { paper: form }],
    ["on a speckled table", { table: speckled, treatment: "document" }],
  ])("%s prints its writing on white", async (_, scene) => {
    const dots = await printedNote({ degrees, ...scene })
    // Squared paper leaves a dot at some crossings, which may be read beside a word.
    const read = wordsOn(dots).join(" ")
    expect(WORDS.filter((word) => !read.includes(word))).toEqual([])
    expect(shareOf(dots)).toBeLessThan(0.1)
  })
})

test.each([
  ["alone", ["#b0b0b0"]],
  ["between lines of dark print", ["#202020", "#b0b0b0"]],
])("pencil on lined paper prints, %s", async (_, colours) => {
  const dots = await printedNote({ colours, paper: ruled(120) })
  expect(missingFrom(wordsOn(dots), WORDS)).toEqual([])
})

describe("what lies beside the sheet still prints", () => {
  test("a card with a code, on a speckled table", async () => {
    function table(sketch) {
      speckled(sketch)
      sketch.fill([700, 1150, 340, 340], "#ffffff")
      sketch.qr("https://example.com", 730, 1180, 280)
    }
    expect(codesOn(await printedNote({ table }))).toEqual([
      "https://example.com",
    ])
  })

  test("a lone figure at the edge of a dark background", async () => {
    const table = (sketch) => sketch.write("1", 50, 1300, heading("#ffffff"))
    expect(
      inkOf(await printedNote({ table }), { right: 32 }).dots,
    ).toBeGreaterThan(150)
  })
})

test("a speck is dropped with the blank paper, and a decimal point is kept", async () => {
  const [clean, dusty] = await Promise.all(
    [0, 5].map(async (side) => {
      const file = await sketched("#ffffff", 900, (sketch) => {
        sketch.write("Total 45.25", 100, 200, { size: 42, colour: "#000000" })
        sketch.fill([900, 700, side, side], "#000000")
      })
      return (await draw(file, "document")).bitmap
    }),
  )
  expect(dusty).toEqual(clean)
  expect(wordsOn(dusty)).toEqual(["Total", "45.25"])
})
