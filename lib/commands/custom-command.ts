/** Where in a print a command can go, in the order of sending. */
export const PLACES = ["beforeCopy", "afterCopy", "afterJob"] as const
export type Place = (typeof PLACES)[number]

export const ATTACHMENTS = ["none", ...PLACES] as const
export type Attachment = (typeof ATTACHMENTS)[number]

export type CustomCommand = {
  id: string
  name: string
  value: string
  pinned: boolean
  attachment: Attachment
  /** The one printer that it is attached or pinned for, or null for all. */
  printerAddress: string | null
  /** Commands are listed and sent in this order. */
  position: number
  createdAt: string
}
