import * as v from "valibot"
import { create } from "zustand"

import { savingLatest } from "@/lib/queue"
import { TREATMENTS } from "@/lib/raster/picture"
import { type Content, SLIP_KINDS, type SlipKind } from "@/lib/slip/slip"
import { withValidFields } from "@/lib/valid-fields"
import { readValue, writeValue } from "@/services/storage/values"

const draftSchema = v.object({
  kind: v.picklist(SLIP_KINDS),
  text: v.string(),
  textIsPrinted: v.boolean(),
  qr: v.string(),
  qrIsPrinted: v.boolean(),
  imagePath: v.nullable(v.string()),
  treatment: v.picklist(TREATMENTS),
})

/** What is on the Print screen. Each mode keeps its own content. */
export type Draft = v.InferOutput<typeof draftSchema>

export type TypedKind = Exclude<SlipKind, "image">

export const EMPTY_DRAFT: Draft = {
  kind: "text",
  text: "",
  textIsPrinted: false,
  qr: "",
  qrIsPrinted: false,
  imagePath: null,
  treatment: "photo",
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
  useDraft.setState(({ text, textIsPrinted, qr, qrIsPrinted }) => ({
    textIsPrinted: textIsPrinted && (change.text ?? text) === text,
    qrIsPrinted: qrIsPrinted && (change.qr ?? qr) === qr,
    ...change,
  }))
  await store(useDraft.getState())
}

/** The flag stays, through a restart too, until the text is changed. */
export async function flagAsPrinted(
  kind: TypedKind,
  printed: string,
): Promise<void> {
  if (useDraft.getState()[kind] === printed)
    await changeDraft({ [`${kind}IsPrinted`]: true })
}

/** The text, or the picture's path, that one mode holds. */
export function heldIn(draft: Draft, kind: SlipKind): string {
  return kind === "image" ? (draft.imagePath ?? "") : draft[kind]
}

/** The fields that belong to one mode. */
export function partOf(draft: Draft, kind: SlipKind): Partial<Draft> {
  const { text, textIsPrinted, qr, qrIsPrinted, imagePath, treatment } = draft
  return {
    text: { text, textIsPrinted },
    qr: { qr, qrIsPrinted },
    image: { imagePath, treatment },
  }[kind]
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
