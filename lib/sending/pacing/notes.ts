export {
  createLearnedStore as createNoteStore,
  type LearnedStore as NoteStore,
  NOTHING_LEARNED as NEW_PRINTER,
  type Learned as PrinterNotes,
} from "@/lib/sending/learned"
