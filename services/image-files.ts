import { Directory, File, Paths } from "expo-file-system"

import { checkFileLength } from "@/lib/raster/picture-file"

// A path is a file's name within this folder, so it survives a move of the app.
const folder = (): Directory => new Directory(Paths.document, "images")

export async function keepImage(
  temporaryUri: string,
  path: string,
): Promise<void> {
  folder().create({ idempotent: true })
  await new File(temporaryUri).copy(new File(folder(), path))
}

/**
 * Deletes a copy in the cache, and never a file of the user's. Those beside it
 * go too: a capture during which Android closed the app leaves a second one.
 */
export function discardTemporary(uri: string): void {
  try {
    const copies = new File(uri).parentDirectory
    const cache = Paths.cache.uri
    if (copies.uri === cache || !copies.uri.startsWith(cache)) return
    for (const copy of copies.list()) copy.delete()
  } catch {
    // Android empties the cache when it needs the room.
  }
}

/** The last picture that the camera or its crop wrote for the picker, if it was after `time`. */
export function pickerFileSince(time: number): string | null {
  const cache = new Directory(Paths.cache, "ImagePicker")
  const files = (cache.exists ? cache.list() : [])
    .filter((file): file is File => file instanceof File && file.size > 0)
    .filter((file) => file.lastModified! >= time)
    .sort((a, b) => b.lastModified! - a.lastModified!)
  return files[0]?.uri ?? null
}

/** A picked or shared file. One that is too large is refused unread. */
export function readChosen(uri: string): Promise<Uint8Array> {
  const file = new File(uri)
  checkFileLength(file.size)
  return file.bytes()
}

export function readImage(path: string): Promise<Uint8Array> {
  return new File(folder(), path).bytes()
}

export async function imageUri(path: string): Promise<string> {
  return new File(folder(), path).uri
}

export async function listImages(): Promise<string[]> {
  return folder().exists
    ? folder()
        .list()
        .map((file) => file.name)
    : []
}

export async function removeImage(path: string): Promise<void> {
  new File(folder(), path).delete()
}
