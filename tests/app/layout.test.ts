import { compileNativeStyles } from "@/tests/support/native-styles"
import { load } from "@/tests/support/phone"
import {
  control,
  controls,
  emit,
  fire,
  INSETS,
  launch,
  SCREEN,
  screen,
  tap,
  texts,
  type,
  views,
  wait,
} from "@/tests/support/phone-app"

// There is no layout engine here. These tests give the app the frames and
// events that Android would, and add up the paddings that it answers with.

const KEYBOARD_TOP = 340
const HEADER_HEIGHT = INSETS.top + 56

const styles = compileNativeStyles()

const styleOf = (element) =>
  load("react-native").StyleSheet.flatten(element.props.style) ?? {}

/** The style's values on the native views around `element`, innermost first. */
function around(element, name: string): number[] {
  if (!element.parent) return []
  const own =
    typeof element.parent.type === "string"
      ? styleOf(element.parent)[name]
      : undefined
  return [...(own === undefined ? [] : [own]), ...around(element.parent, name)]
}

const sum = (values: number[]) =>
  values.reduce((total, value) => total + value, 0)

const launchStyled = () =>
  launch(() => {
    // NativeWind leaves this to the test when it runs under Jest.
    load("react-native-css-interop/dist/runtime/components")
    load("react-native-css-interop/dist/runtime/native/styles").injectData(
      structuredClone(styles),
    )
  })

async function openKeyboard(screenHeight: number) {
  const { KeyboardAvoidingView } = load("react-native")
  const avoiding = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)
  await fire(avoiding.children[0], "layout", {
    persist() {},
    nativeEvent: { layout: { ...SCREEN, height: screenHeight } },
  })
  // Android's height leaves out the navigation bar under the keyboard.
  const height = SCREEN.height - KEYBOARD_TOP - INSETS.bottom
  await emit("keyboardDidShow", {
    duration: 0,
    endCoordinates: { screenX: 0, screenY: KEYBOARD_TOP, width: 360, height },
  })
}

test("a tab clears both system bars, and its button sits on the keyboard", async () => {
  await launchStyled()
  expect(around(control("Disconnected"), "paddingTop")).toContain(INSETS.top)
  expect(around(control("Saved"), "paddingBottom")).toContain(INSETS.bottom)

  const tabBarHeight = around(control("Saved"), "height")[0]
  await openKeyboard(SCREEN.height - tabBarHeight)
  const [, ...lifts] = around(control("Print 1 copy"), "paddingBottom")
  expect(SCREEN.height - tabBarHeight - sum(lifts)).toBe(KEYBOARD_TOP)
})

test("a stacked screen's buttons sit on the navigation bar or on the keyboard", async () => {
  const buttonsEnd = () =>
    SCREEN.height - sum(around(control("Save"), "paddingBottom"))
  await launchStyled()
  await tap("Saved", "Add a saved text")
  expect(buttonsEnd()).toBe(SCREEN.height - INSETS.bottom)
  await openKeyboard(SCREEN.height - HEADER_HEIGHT)
  expect(buttonsEnd()).toBe(KEYBOARD_TOP)
  await emit("keyboardDidHide")
  expect(buttonsEnd()).toBe(SCREEN.height - INSETS.bottom)
})

test("a toast takes its room in the layout, and so rises with the keyboard", async () => {
  await launchStyled()
  await openKeyboard(SCREEN.height)
  await tap("Paste")
  const [toast] = screen.getAllByText("There is no text to paste")
  expect(
    SCREEN.height - sum(around(toast, "paddingBottom")),
  ).toBeLessThanOrEqual(KEYBOARD_TOP)
  const { KeyboardAvoidingView } = load("react-native")
  const inScreen = screen.UNSAFE_getByType(KeyboardAvoidingView)
  const floating = inScreen.findAll(
    (node) =>
      typeof node.type === "string" && styleOf(node).position === "absolute",
  )
  expect(
    floating.filter((view) => view.findAll((node) => node === toast).length),
  ).toEqual([])
})

test("the keyboard leaves the text room: the header, options, hint and banner make way", async () => {
  const hint = "Turn on Strict mode for this language"
  const banner = "Upgrade to remove ads"
  await launchStyled()
  await type("Text to print", "Rice ₹450")
  await wait()
  expect([...texts(hint), ...texts(banner)]).toEqual([hint, banner])
  await openKeyboard(SCREEN.height)
  expect([...texts(hint), ...texts(banner)]).toEqual([])
  expect(controls(/^(Disconnected|More options)$/)).toEqual([])
})

test("a sheet slides in by the Modal's own animation, and clears both system bars", async () => {
  await launchStyled()
  await tap("Settings", /^Language/)
  const [modal] = views("Modal")
  expect(modal.props.animationType).toBe("slide")
  expect(modal.findAll((node) => "entering" in node.props)).toEqual([])

  const last = control("Français")
  expect(sum(around(last, "paddingBottom"))).toBeGreaterThanOrEqual(
    INSETS.bottom,
  )
  expect(sum(around(last, "paddingTop"))).toBeGreaterThanOrEqual(INSETS.top)
})

test("a field of several lines is that tall while empty", async () => {
  await launchStyled()
  // On Android, numberOfLines is only the most that a field grows to.
  await tap("Saved", "Add a saved text")
  const field = control("Text")
  const { minHeight, lineHeight } = styleOf(field)
  expect(field.props).toMatchObject({
    multiline: true,
    textAlignVertical: "top",
  })
  expect(minHeight).toBeGreaterThan(field.props.numberOfLines * lineHeight)
})

test("a button is 48 dp, and dims while it is pressed", async () => {
  await launchStyled()
  expect(styleOf(control("Paste"))).toMatchObject({
    minHeight: 48,
    minWidth: 48,
    opacity: 1,
  })
  await fire(control("Paste"), "pressIn")
  expect(styleOf(control("Paste")).opacity).toBeCloseTo(0.6)
  await fire(control("Paste"), "pressOut")
  expect(styleOf(control("Paste")).opacity).toBe(1)
})

test("classes reach the content of scroll views and lists", async () => {
  const { StyleSheet } = load("react-native")
  await launchStyled()
  await type("Text to print", "Line\n".repeat(40))
  await tap("Preview", "Saved", "Print", /^Show the whole slip/)
  const contents = views("RCTScrollView").map(({ props }) =>
    StyleSheet.flatten(props.contentContainerStyle),
  )
  const filling = { flexGrow: 1 }
  expect(contents).toMatchObject([
    filling,
    filling,
    filling,
    { paddingTop: 16 },
  ])
  expect(styleOf(views("RCTScrollView")[3])).toMatchObject({
    flexGrow: 1,
    backgroundColor: "#e5e7eb",
  })
})

// NativeWind's own choice is "mono", which Android does not know: it would set
// a bill's columns in its proportional font.
test("font-mono names Android's monospace family", () => {
  expect(JSON.stringify(styles.rules["font-mono"])).toContain('"monospace"')
})
