const ANNOUNCEMENT = "app.quickslip://expo-sharing"

/** An ACTION_SEND intent: its type, EXTRA_TEXT and EXTRA_STREAM. */
type SendIntent = {
  type: string
  /** Styled text is a CharSequence that is no String. */
  text?: string | { styled: string }
  stream?: string
}

/** SimpleShareIntentDataParser.kt, with our patch. */
function payloadsOf({ type, text, stream }: SendIntent) {
  const [family] = type.split("/")
  const shareType = ["image", "video", "audio"].includes(family)
    ? family
    : "file"
  const value = typeof text === "object" ? text.styled : text
  return [
    { value: stream, shareType, mimeType: type },
    { value, shareType: "text", mimeType: "text/plain" },
  ].filter((payload) => payload.value !== undefined)
}

/**
 * expo-sharing's Android half. It keeps the last intent until that is cleared,
 * and announces each as a link.
 */
export function createFakeSharing() {
  let intent: SendIntent | null = null
  let initialUrl: string | null = null
  let listeners = new Set<(event: { url: string }) => void>()

  const sharing = {
    /** Counts the calls that would fetch a shared link. */
    resolutions: 0,
    /** The next launch is by way of this share. */
    startWith(sent: SendIntent) {
      intent = sent
      initialUrl = ANNOUNCEMENT
    },
    /** Android's onNewIntent, which can come before the app listens. */
    send(sent: SendIntent) {
      intent = sent
      for (const listener of listeners) listener({ url: ANNOUNCEMENT })
    },
    endProcess() {
      intent = initialUrl = null
      listeners = new Set()
    },
    module: {
      getSharedPayloads: () => (intent ? payloadsOf(intent) : []),
      clearSharedPayloads: () => void (intent = null),
      async getResolvedSharedPayloadsAsync() {
        sharing.resolutions++
        return []
      },
    },
    linking: {
      getInitialURL: async () => initialUrl,
      addEventListener(_, listener) {
        listeners.add(listener)
        return { remove: () => void listeners.delete(listener) }
      },
    },
  }
  return sharing
}
