import { randomUUID } from "node:crypto"

import { PNG } from "pngjs"

import { CACHE, type FakeFiles } from "@/tests/support/fake-files"
import { codedError, failIf, type Faults } from "@/tests/support/faults"

type Bitmap = {
  width: number
  height: number
  /** A pixel as 0xRRGGBBAA. */
  at(x: number, y: number): number
}

/**
 * `isSideways` is EXIF's "turn a quarter clockwise to show". With `file`, those
 * are its bytes: Android decodes what there is of them, and does not complain.
 */
export type Photo =
  | (Bitmap & { isSideways?: boolean; isAnimated?: boolean; file?: Uint8Array })
  | "damaged"

export const BLACK = 0x000000ff
export const WHITE = 0xffffffff

/** A picture whose left half is black. */
export function halfBlack(width: number, height: number, right = WHITE) {
  return { width, height, at: (x) => (x < width / 2 ? BLACK : right) }
}

function turned({ width, height, at }: Bitmap): Bitmap {
  return { width: height, height: width, at: (x, y) => at(y, height - 1 - x) }
}

function scaled(from: Bitmap, { width, height }): Bitmap {
  height ??= Math.floor((width * from.height) / from.width)
  if (height < 1) throw codedError("ERR_UNEXPECTED")
  const at = (x, y) =>
    from.at(
      Math.floor((x * from.width) / width),
      Math.floor((y * from.height) / height),
    )
  return { width, height, at }
}

function encode({ width, height, at }: Bitmap, format: string): Uint8Array {
  const png = new PNG({ width, height })
  for (let pixel = 0; pixel < width * height; pixel++) {
    const colour = at(pixel % width, Math.floor(pixel / width))
    // JPEG has no transparency.
    const stored = format === "png" ? colour : (colour | 0xff) >>> 0
    png.data.writeUInt32BE(stored, pixel * 4)
  }
  return PNG.sync.write(png, { filterType: 0 })
}

/** A JPEG's structure, with its size and orientation but no pixels. */
function fileOf(photo: Photo): Uint8Array {
  if (photo === "damaged") return Uint8Array.of(0xff, 0xd8)
  const hex = (value: number) => value.toString(16).padStart(4, "0")
  const segments = [
    "ffd8 ffe10022 457869660000 4d4d002a00000008 0001",
    `0112000300000001 ${hex(photo.isSideways ? 6 : 1)}0000 00000000`,
    `ffc0000b08 ${hex(photo.height)} ${hex(photo.width)} 01011100`,
    "ffda0008010100003f00 00 ffd9",
  ]
  return Uint8Array.from(
    photo.file ?? Buffer.from(segments.join("").replaceAll(" ", ""), "hex"),
  )
}

/** A real PNG as a photo. */
export function photoOf(file: Uint8Array): Photo {
  const { width, height, data } = PNG.sync.read(Buffer.from(file))
  const at = (x, y) => data.readUInt32BE(4 * (y * width + x))
  return { width, height, at, file }
}

/** The native modules of expo-image-picker, expo-image and expo-image-manipulator. */
export function createFakeImages(files: FakeFiles, faults: Faults) {
  const photos = new WeakMap<Uint8Array, Photo>()
  const unreleased = new Set()
  const state = {
    /** What the user picks or shoots next. Null backs out. */
    next: null as Photo | null,
    /** What the user crops a photo to, if the crop is offered. */
    cropped: null as Photo | null,
    /**
     * Makes the next pick never answer, as when Android destroys the activity or
     * kills the app behind the picker. Only if it did both, one after the other,
     * does the picker keep the result.
     */
    interruption: null as "resultLost" | "resultKept" | null,
    /** The pixels of the largest bitmap that was decoded. */
    largestDecoded: 0,
    /** Glide's copies of what expo-image has loaded, by address. */
    loadedCopies: new Map<string, Bitmap>(),
    allowsCamera: true,
    /** Asked for by the camera itself before Android 10. */
    allowsStorage: true,
    hasCameraApp: true,
    cameraPrompts: 0,
    decodes: 0,
    /** The most pixels that fit in memory. */
    mostPixels: Infinity,
    heldBitmaps: () => unreleased.size,
  }

  function store(photo: Photo, uri: string): string {
    const bytes = fileOf(photo)
    photos.set(bytes, photo)
    files.write(uri, bytes)
    return uri
  }

  const cacheCopy = (photo: Photo) =>
    store(photo, `${CACHE}ImagePicker/${randomUUID()}.jpeg`)

  /** The address under which another app shares a photo. */
  const sharedByApp = (photo: Photo) =>
    store(photo, `content://gallery/${randomUUID()}`)

  function resultOf(photo: Photo | null) {
    if (!photo) return { canceled: true, assets: null }
    failIf(faults, "files.write", "ERR_FAILED_TO_WRITE_FILE")
    return { canceled: false, assets: [{ uri: cacheCopy(photo) }] }
  }

  let isPickerOpen = false
  let pending: Photo | null = null

  function launch(photo: Photo | null, whileOpen = () => {}) {
    if (isPickerOpen) {
      isPickerOpen = false
      return resultOf(null)
    }
    const { interruption } = state
    if (!interruption) return resultOf(photo)
    state.interruption = null
    isPickerOpen = true
    if (interruption === "resultKept") pending = photo
    whileOpen()
    return new Promise(() => {})
  }

  const picker = {
    async requestCameraPermissionsAsync() {
      state.cameraPrompts++
      return { granted: state.allowsCamera }
    },
    launchImageLibraryAsync: async () => launch(state.next),
    async launchCameraAsync({ allowsEditing = false }) {
      if (!state.hasCameraApp)
        throw codedError("ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT")
      if (!state.allowsCamera || !state.allowsStorage)
        throw codedError("ERR_USER_REJECTED_PERMISSIONS")
      const { next, cropped } = state
      // The camera's own output file is made empty, and deleted once the pick answers.
      return launch((allowsEditing && cropped) || next, () =>
        next
          ? cacheCopy(next)
          : files.write(`${CACHE}ImagePicker/empty.jpg`, new Uint8Array()),
      )
    },
    async getPendingResultAsync() {
      const result = pending && resultOf(pending)
      pending = null
      return result
    },
  }

  function shared<T extends object>(members: T) {
    const object = { ...members, release: () => unreleased.delete(object) }
    unreleased.add(object)
    return object
  }

  function decode(uri: string, maxWidth = Infinity): Bitmap {
    const photo = photos.get(files.read(uri))
    state.decodes++
    // Glide's reason is not passed on.
    const failure = codedError("ERR_IMAGE_LOADING_FAILED")
    if (!photo || photo === "damaged") throw failure
    const whole = photo.isSideways ? turned(photo) : photo
    const bitmap =
      whole.width > maxWidth ? scaled(whole, { width: maxWidth }) : whole
    const pixels = bitmap.width * bitmap.height
    if (pixels > state.mostPixels) throw failure
    state.largestDecoded = Math.max(state.largestDecoded, pixels)
    return { ...bitmap, isAnimated: !!photo.isAnimated }
  }

  const loader = {
    async loadAsync({ uri }, { maxWidth }) {
      const bitmap = state.loadedCopies.get(uri) ?? decode(uri, maxWidth)
      state.loadedCopies.set(uri, bitmap)
      return shared(bitmap)
    },
    clearDiskCache: async () => state.loadedCopies.clear(),
    clearMemoryCache: async () => true,
  }

  function imageRef(bitmap: Bitmap) {
    return shared({
      width: bitmap.width,
      height: bitmap.height,
      async saveAsync({ format = "jpeg" } = {}) {
        failIf(faults, "files.write", "ERR_IMAGE_WRITE_FAILED")
        const uri = `${CACHE}ImageManipulator/${randomUUID()}.${format}`
        files.write(uri, encode(bitmap, format))
        return { uri }
      },
    })
  }

  const manipulator = {
    manipulate(source) {
      if (source.isAnimated)
        throw new Error("The drawable cannot be converted to a bitmap")
      const sizes = []
      const load = () => (typeof source === "string" ? decode(source) : source)
      return shared({
        resize: (size) => sizes.push(size),
        renderAsync: async () => imageRef(sizes.reduce(scaled, load())),
      })
    },
  }

  return Object.assign(state, {
    picker,
    loader,
    manipulator,
    shared: sharedByApp,
    endProcess: () => void (isPickerOpen = false),
  })
}
