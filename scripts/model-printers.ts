import { createBufferReader } from "@/lib/emulator/buffer-reader"
import { CHEAP, GOOD, type Model, pieceMs } from "@/lib/emulator/model"

export type { Model }

const MODELS = {
  cheap: CHEAP,
  tired: { ...CHEAP, bytesPerSecond: 7000, mmPerSecond: 30 },
  good: GOOD,
  basic: { ...CHEAP, answersMarks: "never" },
  silent: { ...CHEAP, answersMarks: "never", answersStatus: false },
  eager: { ...CHEAP, answersMarks: "onArrival" },
  chatty: { ...CHEAP, sendsUnasked: true },
} satisfies Record<string, Model>

export type ModelName = keyof typeof MODELS

/** The model at this share of its byte rate and paper speed. */
export function modelAt(name: ModelName, speed = 1): Model {
  const model = MODELS[name]
  return {
    ...model,
    bytesPerSecond: model.bytesPerSecond * speed,
    mmPerSecond: model.mmPerSecond * speed,
  }
}

/** The least time in which the model can print the bytes. */
export function floorMs(bytes: Uint8Array, model: Model): number {
  const reader = createBufferReader()
  let ms = 0
  for (let left = bytes, piece; (piece = reader.read(left));) {
    ms += pieceMs(piece, model)
    reader.finish(piece)
    left = left.subarray(piece.bytes.length)
  }
  return ms
}
