import { control, fire, wait } from "@/tests/support/phone-app"

/**
 * Android's side of a text field, after ReactEditText and its selection watcher. It
 * reports the caret only while it has focus, and only when that differs from its
 * last report. New text does not move the caret: only the `selection` prop does.
 */
export function androidField(label: string) {
  let selection = { start: 0, end: 0 }
  let reported = selection
  let hasFocus = false

  async function moveTo(start: number, end = start) {
    selection = { start, end }
    if (!hasFocus || (reported.start === start && reported.end === end)) return
    reported = selection
    await fire(control(label), "selectionChange", {
      nativeEvent: { selection },
    })
  }

  /** Takes in what the app has rendered since. */
  async function follow() {
    const { value, selection: placed = selection } = control(label).props
    await moveTo(
      Math.min(placed.start, value.length),
      Math.min(placed.end, value.length),
    )
  }

  return {
    text: (): string => control(label).props.value,
    async tapAt(start: number, end = start) {
      await follow()
      if (!hasFocus) {
        hasFocus = true
        await fire(control(label), "focus")
        await moveTo(selection.start, selection.end)
      }
      await moveTo(start, end)
    },
    async press(keys: string) {
      await follow()
      const { value } = control(label).props
      const before = value.slice(0, selection.start) + keys
      await fire(
        control(label),
        "changeText",
        before + value.slice(selection.end),
      )
      await moveTo(before.length)
      await wait(200)
    },
    blur() {
      hasFocus = false
    },
  }
}
