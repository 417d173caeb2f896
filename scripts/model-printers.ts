import { createBufferReader } from "@/lib/emulator/buffer-reader"
import { CHEAP, GOOD, type Model, pieceMs } from "@/lib/emulator/model"

export type { Model }

const SILENT: Model = {
  ...CHEAP,
  answersStatus: "never",
  answersMarks: "never",
}

const MODELS = {
  cheap: CHEAP,
  tired: { ...CHEAP, bytesPerSecond: 7000, mmPerSecond: 30 },
  good: GOOD,
  basic: { ...CHEAP, answersMarks: "never" },
  silent: SILENT,
  brisk: { ...SILENT, mmPerSecond: 90, hasFlowControl: true },
  ahead: { ...CHEAP, mmPerSecond: 90, leadRows: 192 },
  heavy: { ...SILENT, blackRowMs: 8.4, cutMs: 1000 },
  eager: { ...CHEAP, answersMarks: "onArrival" },
  chatty: { ...CHEAP, sendsUnasked: true },
} satisfies Record<string, Model>

export type ModelName = keyof typeof MODELS

export const MODEL_NAMES = Object.keys(MODELS) as ModelName[]

/** The model at this share of its speed. */
export function modelAt(name: ModelName, speed = 1): Model {
  const model = MODELS[name]
  return {
    ...model,
    bytesPerSecond: model.bytesPerSecond * speed,
    mmPerSecond: model.mmPerSecond * speed,
    blackRowMs: model.blackRowMs / speed,
    cutMs: model.cutMs / speed,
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
