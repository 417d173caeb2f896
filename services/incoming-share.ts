import { clearSharedPayloads, getSharedPayloads } from "expo-sharing"
import { Linking } from "react-native"

export type Share =
  | { kind: "text"; text: string }
  | { kind: "image"; uri: string }
  | { kind: "other" }

const OTHER: Share = { kind: "other" }

/** What Android calls a picture whose file has no extension. */
const UNKNOWN_TYPE = "application/octet-stream"

/** expo-sharing announces each share as a link, also one with no payload. */
function isAnnouncement(url: string | null): boolean {
  return url?.endsWith("://expo-sharing") ?? false
}

/** Not the "resolved" payloads, nor `useIncomingShare`: they fetch a shared link. */
function takeShare(): Share | null {
  const [payload] = getSharedPayloads()
  clearSharedPayloads()
  if (!payload) return null
  const { value, shareType, mimeType } = payload
  // A file's value is its address. One by `file://` could be this app's own.
  if (value.startsWith("content://"))
    return shareType === "image" || mimeType === UNKNOWN_TYPE
      ? { kind: "image", uri: value }
      : OTHER
  return mimeType === "text/plain" ? { kind: "text", text: value } : OTHER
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
