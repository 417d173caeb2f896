import { duplicateName } from "@/lib/duplicate-name"
import { ask } from "@/providers/sheet-host"
import { notify, reporting } from "@/providers/toast-host"
import { translator } from "@/store/language"

const { t } = translator

type ItemActions = {
  name: string
  nameLimit: number
  takenNames(): Promise<string[]> | string[]
  edit(): void
  duplicate(name: string): Promise<void>
  remove(): Promise<void>
  restore(): Promise<void>
}

/** Edit, Duplicate, and a Delete that can be undone. */
export function showItemMenu({
  name,
  nameLimit,
  takenNames,
  edit,
  duplicate,
  remove,
  restore,
}: ItemActions): void {
  const asCopy = (name: string): string => t("common.copyOf", { name })
  const addCopy = async (): Promise<void> =>
    duplicate(duplicateName(name, asCopy, nameLimit, await takenNames()))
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
        onPress: () => reporting(addCopy()),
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
