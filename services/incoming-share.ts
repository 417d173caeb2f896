import { clearSharedPayloads, getSharedPayloads } from "expo-sharing"
import { Linking } from "react-native"

export type Share =
  | { kind: "text"; text: string }
  | { kind: "image"; uri: string; caption: string }
  | { kind: "textFile"; uri: string; mimeType: string }
  | { kind: "other" }

const OTHER: Share = { kind: "other" }

/** What Android calls a picture whose file has no extension. */
const UNKNOWN_TYPE = "application/octet-stream"

/** Pages and formatted documents would print as their source. */
const PLAIN_TEXT = /^text\/(?!html|rtf|richtext|xml)/

/** expo-sharing announces each share as a link, also one with no payload. */
function isAnnouncement(url: string | null): boolean {
  return url?.endsWith("://expo-sharing") ?? false
}

/** Not the "resolved" payloads, nor `useIncomingShare`: they fetch a shared link. */
function takeShare(): Share | null {
  const payloads = getSharedPayloads()
  clearSharedPayloads()
  const words = payloads.find(({ shareType }) => shareType === "text")
  const file = payloads.find((payload) => payload !== words)
  if (!file) return words ? { kind: "text", text: words.value } : null

  const { value: uri, shareType, mimeType = UNKNOWN_TYPE } = file
  // A file by `file://` could be this app's own.
  if (!uri.startsWith("content://")) return OTHER
  if (shareType === "image" || mimeType === UNKNOWN_TYPE)
    return { kind: "image", uri, caption: words?.value ?? "" }
  return PLAIN_TEXT.test(mimeType) ? { kind: "textFile", uri, mimeType } : OTHER
}

/** Tells of each share once, the one that started the app included. */
export function onShare(listener: (share: Share) => void): () => void {
  const subscription = Linking.addEventListener("url", ({ url }) => {
    if (isAnnouncement(url)) listener(takeShare() ?? OTHER)
  })
  const waiting = takeShare()
  if (waiting) listener(waiting)
  else
    void Linking.getInitialURL().then((url) => {
      if (isAnnouncement(url)) listener(OTHER)
    })
  return () => subscription.remove()
}
