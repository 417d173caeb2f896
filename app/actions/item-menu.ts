import { exceeds } from "@/lib/limits"
import { ask } from "@/providers/sheet-host"
import { notify, reporting } from "@/providers/toast-host"
import { translator } from "@/store/language"

const { t } = translator

type ItemActions = {
  name: string
  nameLimit: number
  edit(): void
  duplicate(name: string): Promise<void>
  remove(): Promise<void>
  restore(): Promise<void>
}

/** Edit, Duplicate, and a Delete that can be undone. */
export function showItemMenu({
  name,
  nameLimit,
  edit,
  duplicate,
  remove,
  restore,
}: ItemActions): void {
  const marked = t("common.copyOf", { name })
  const onDuplicate = (): Promise<boolean> =>
    reporting(duplicate(exceeds(marked, nameLimit) ? name : marked))
  const onDelete = async (): Promise<void> => {
    if (await reporting(remove()))
      notify("info", t("common.deleted", { name }), restore)
  }
  ask({
    title: name,
    options: [
      { title: t("common.edit"), icon: "create-outline", onPress: edit },
      {
        title: t("common.duplicate"),
        icon: "copy-outline",
        onPress: onDuplicate,
      },
      {
        title: t("common.delete"),
        icon: "trash-outline",
        hue: "red",
        onPress: onDelete,
      },
    ],
  })
}
