import { prints } from "@/lib/commands/attached"
import type { Meaning } from "@/lib/commands/explain"
import { type CommandId, hasFlag } from "@/lib/escpos/command-table"
import type { Token } from "@/lib/escpos/decoder"
import { exceeds, LIMITS } from "@/lib/limits"
import { render, say, type Translate } from "@/lib/message"

/** These mostly come along with the command that matters. */
const INCIDENTAL: CommandId[] = [
  "padding",
  "initialize",
  "lineFeed",
  "carriageReturn",
]

/** What it prints says most about a command, then what it does, then what it sets. */
function importance(token: Token): number {
  if (prints(token)) return 3
  if (token.kind !== "command" || INCIDENTAL.includes(token.id)) return 0
  return hasFlag(token, "setting") ? 1 : 2
}

function nameOf({ token, message }: Meaning, t: Translate): string {
  if (token.kind === "text") return String(message.values?.text).trim()
  const opensDrawer =
    token.kind === "command" && ["drawer", "drawerNow"].includes(token.id)
  return render(opensDrawer ? say("name.drawer") : message, t)
}

/** A name from what the bytes mean. It is empty if the app does not know them all. */
export function suggestName(meanings: Meaning[], t: Translate): string {
  const isKnown = meanings.every(({ token }) =>
    ["command", "text"].includes(token.kind),
  )
  if (!isKnown) return ""
  const most = Math.max(...meanings.map(({ token }) => importance(token)))
  const names = meanings
    .filter(({ token }) => importance(token) === most)
    .map((meaning) => nameOf(meaning, t))
  const name = [...new Set(names)].filter(Boolean).join(", ")
  if (!exceeds(name, LIMITS.commandName)) return name
  const start = Array.from(name).slice(0, LIMITS.commandName).join("")
  // Cut at the last space, or else before the last character and its accents.
  return `${start.replace(/[,:]?\s+\S*$|\P{M}\p{M}*$/u, "")}…`
}
