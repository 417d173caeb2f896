import { fillPreset } from "@/lib/commands/content-presets"
import { PRESETS } from "@/lib/commands/presets"
import { dependsOnMaker } from "@/lib/commands/scope"
import { hex } from "@/tests/lib/commands/helpers"
import { print } from "@/tests/support/slips"

test.each([
  ["1B 70 00 19 FA", false],
  ["1B 33 18 1D 4C 20 00 48 69 0A", false],
  ["1B 37 07 A0 02", true],
  ["1B 74 11", true],
  ["1B 40 1F 11 02 04", true],
  ["1D 28 7A 01 00 01", true],
  ["1D 28 45 04 00 05 05 01 00", true],
  ["1D 56 66", true],
])("whether %s depends on the maker is %j", (value, expected) => {
  expect(dependsOnMaker(hex(value))).toBe(expected)
})

test("a preset is labelled as depending on the maker just when its bytes do", () => {
  for (const { value, asks, makerDependent } of PRESETS) {
    const content = asks === "logo" ? "1" : "400638133393"
    const bytes = hex(
      asks ? fillPreset({ id: asks, content }, 384).value : value,
    )
    expect([value, asks, dependsOnMaker(bytes)]).toEqual([
      value,
      asks,
      makerDependent,
    ])
  }
})

test.each([
  ["A", ["A", "all", "Hi"]],
  ["B", ["all", "B", "Hi"]],
  [null, ["all", "Hi"]],
])(
  "printer %s gets its own commands and those for all",
  async (printerAddress, lines) => {
    const commands = [
      { value: "41 0A", printerAddress: "A" },
      { value: "61 6C 6C 0A", printerAddress: null },
      { value: "42 0A", printerAddress: "B" },
    ].map((command) => ({ ...command, attachment: "beforeCopy" }))
    const { paper } = await print("Hi", { printerAddress }, commands)
    expect(paper.lines).toEqual(lines)
  },
)
