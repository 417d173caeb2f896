import * as v from "valibot"
import { create } from "zustand"

import { savingLatest } from "@/lib/queue"
import { TREATMENTS } from "@/lib/raster/picture"
import { type Content, SLIP_KINDS } from "@/lib/slip/slip"
import { withValidFields } from "@/lib/valid-fields"
import { readValue, writeValue } from "@/services/storage/values"

const draftSchema = v.object({
  kind: v.picklist(SLIP_KINDS),
  text: v.string(),
  qr: v.string(),
  imagePath: v.nullable(v.string()),
  treatment: v.picklist(TREATMENTS),
})

/** What is on the Print screen. Each mode keeps its own content. */
export type Draft = v.InferOutput<typeof draftSchema>

export const EMPTY_DRAFT: Draft = {
  kind: "text",
  text: "",
  qr: "",
  imagePath: null,
  treatment: "auto",
}

export const useDraft = create<Draft>(() => EMPTY_DRAFT)

const store = savingLatest((draft: Draft) => writeValue("draft", draft))

export async function restoreDraft(): Promise<void> {
  useDraft.setState(
    withValidFields(draftSchema, await readValue("draft"), EMPTY_DRAFT),
  )
}

/** Changes the screen first: typing must not wait, nor be lost to a failed write. */
export async function changeDraft(change: Partial<Draft>): Promise<void> {
  useDraft.setState(change)
  await store(useDraft.getState())
}

export function contentOf({
  kind,
  imagePath,
  treatment,
  ...texts
}: Draft): Content {
  return kind === "image"
    ? { kind, content: "", imagePath, treatment }
    : { kind, content: texts[kind], imagePath: null }
}

export function draftOf({
  kind,
  content,
  imagePath,
  treatment = "auto",
}: Content): Partial<Draft> {
  return kind === "image"
    ? { kind, imagePath, treatment }
    : { kind, [kind]: content }
}
