import { findAfterCut } from "@/lib/commands/after-cut"

const VALUES = {
  cut: "1B 64 04 1D 56 01",
  text: "48 69 0A",
  barcode: "1D 6B 04 41 31 00",
  drawer: "1B 70 00 19 FA",
  both: "1B 69 48 69 0A",
}

/** Each command is written as `name@place`. */
function found(commands, cutAtEnd = false) {
  const all = commands.split(" ").map((command) => {
    const [name, attachment] = command.split("@")
    return { name, attachment, value: VALUES[name] }
  })
  return findAfterCut(all, cutAtEnd).map(
    ({ printed, cutBy }) =>
      `${printed.name ?? printed} after ${cutBy.name ?? cutBy}`,
  )
}

test.each([
  ["cut@afterCopy barcode@afterCopy", ["barcode after cut"]],
  ["barcode@afterCopy cut@afterCopy", []],
  ["text@afterJob cut@afterCopy", ["text after cut"]],
  ["both@afterCopy", ["both after both"]],
  ["cut@afterCopy drawer@afterJob", []],
  ["cut@none text@afterCopy", []],
  ["text@beforeCopy cut@beforeCopy barcode@afterCopy", ["slip after cut"]],
  ["cut@beforeCopy text@beforeCopy", []],
  ["text@afterJob", []],
])("%s points out %j", (commands, expected) => {
  expect(found(commands)).toEqual(expected)
})

test("the cut at the end comes before the after-job commands only", () => {
  expect(found("barcode@afterCopy text@afterJob", true)).toEqual([
    "text after ending",
  ])
})
