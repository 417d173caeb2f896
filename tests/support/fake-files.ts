import { codedError, failIf, type Faults } from "@/tests/support/faults"

export const DOCUMENTS = "file:///data/user/0/app.quickslip/files/"
export const CACHE = "file:///data/user/0/app.quickslip/cache/"

const parentOf = (uri: string): string => uri.replace(/[^/]+\/?$/, "")

/** expo-file-system's native module. Folders' addresses end in a slash. */
export function createFakeFiles(faults: Faults) {
  const files = new Map<string, Uint8Array>()
  const modified = new Map<string, number>()
  const folders = new Set([DOCUMENTS, CACHE])
  const under = (folder: string): string[] =>
    [...files.keys()].filter((uri) => uri.startsWith(folder))

  function read(uri: string): Uint8Array {
    if (!files.has(uri)) throw codedError("ERR_FILE_NOT_FOUND")
    return files.get(uri)!
  }

  function write(uri: string, bytes: Uint8Array): void {
    folders.add(parentOf(uri))
    files.set(uri, bytes)
    modified.set(uri, Date.now())
  }

  class FileSystemFile {
    uri
    constructor(uri) {
      this.uri = uri
    }
    validatePath() {}
    get exists() {
      return files.has(this.uri)
    }
    get size() {
      return files.get(this.uri)?.length ?? null
    }
    get lastModified() {
      return this.exists ? modified.get(this.uri) : null
    }
    async bytes() {
      if (faults.has("files.memory"))
        throw new Error("java.lang.OutOfMemoryError: Failed to allocate")
      return Uint8Array.from(read(this.uri))
    }
    async copy(to) {
      failIf(faults, "files.write", "ERR_UNEXPECTED")
      if (!folders.has(parentOf(to.uri)))
        throw codedError("ERR_DESTINATION_DOES_NOT_EXIST")
      if (to.exists) throw codedError("ERR_DESTINATION_ALREADY_EXISTS")
      write(to.uri, read(this.uri))
    }
    delete() {
      failIf(faults, "files.delete", "ERR_UNABLE_TO_DELETE")
      if (!files.delete(this.uri)) throw codedError("ERR_UNABLE_TO_DELETE")
    }
  }

  class FileSystemDirectory {
    uri
    constructor(uri) {
      this.uri = uri.replace(/\/?$/, "/")
    }
    validatePath() {}
    get exists() {
      return folders.has(this.uri)
    }
    create({ idempotent = false } = {}) {
      if (this.exists ? !idempotent : !folders.has(parentOf(this.uri)))
        throw codedError("ERR_UNABLE_TO_CREATE")
      folders.add(this.uri)
    }
    listAsRecords() {
      return under(this.uri).map((uri) => ({ uri, isDirectory: false }))
    }
  }

  return {
    read,
    write,
    under,
    remove: (uri: string) => files.delete(uri),
    module: {
      FileSystemFile,
      FileSystemDirectory,
      FileSystemUploadTask: class {},
      FileSystemDownloadTask: class {},
      documentDirectory: DOCUMENTS,
      cacheDirectory: CACHE,
    },
  }
}

export type FakeFiles = ReturnType<typeof createFakeFiles>
