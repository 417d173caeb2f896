import { checkFileLength } from "@/lib/raster/picture-file"

const uris = new Map<string, Promise<string>>()

async function folder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory()
  return root.getDirectoryHandle("images", { create: true })
}

async function fileAt(path: string): Promise<File> {
  return (await (await folder()).getFileHandle(path)).getFile()
}

export async function keepImage(
  temporaryUri: string,
  path: string,
): Promise<void> {
  const handle = await (await folder()).getFileHandle(path, { create: true })
  const { body } = await fetch(temporaryUri)
  await body!.pipeTo(await handle.createWritable())
}

export function discardTemporary(uri: string): void {
  URL.revokeObjectURL(uri)
}

export function pickerFileSince(_time: number): string | null {
  return null
}

export async function readChosen(uri: string): Promise<Uint8Array> {
  const file = await (await fetch(uri)).blob()
  checkFileLength(file.size)
  return new Uint8Array(await file.arrayBuffer())
}

export async function readImage(path: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fileAt(path)).arrayBuffer())
}

export function imageUri(path: string): Promise<string> {
  const uri = uris.get(path) ?? fileAt(path).then(URL.createObjectURL)
  uris.set(path, uri)
  return uri
}

export async function listImages(): Promise<string[]> {
  const paths: string[] = []
  for await (const path of (await folder()).keys()) paths.push(path)
  return paths
}

export async function removeImage(path: string): Promise<void> {
  await (await folder()).removeEntry(path)
  const uri = uris.get(path)
  uris.delete(path)
  if (uri) URL.revokeObjectURL(await uri)
}
