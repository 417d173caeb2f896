export const ATTACHMENTS = [
  "none",
  "beforeCopy",
  "afterCopy",
  "afterJob",
] as const
export type Attachment = (typeof ATTACHMENTS)[number]

export type CustomCommand = {
  id: string
  name: string
  value: string
  pinned: boolean
  attachment: Attachment
  createdAt: string
}
