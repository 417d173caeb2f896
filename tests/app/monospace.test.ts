import { compileNativeStyles } from "@/tests/support/native-styles"

// NativeWind's own choice is "mono", which Android does not know: it would set
// a bill's columns in its proportional font.
test("font-mono names Android's monospace family", () => {
  const { rules } = compileNativeStyles()
  expect(JSON.stringify(rules["font-mono"])).toContain('"monospace"')
})
