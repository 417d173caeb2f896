import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"

import { navigation } from "@/app/routes"
import { Notice } from "@/components/notice"
import { findTooWide } from "@/lib/commands/attached"
import { useCommands } from "@/store/commands"
import { useSettings } from "@/store/settings"

type TooWideCodesProps = {
  /** Only the commands that go with prints or have a button on Print. */
  inUseOnly?: boolean
}

/** A notice for each saved command whose code the paper has no room for. */
export function TooWideCodes({ inUseOnly }: TooWideCodesProps): ReactElement {
  const { t } = useTranslation()
  const commands = useCommands((state) => state.commands)
  const widthDots = useSettings((settings) => settings.paperWidthDots)
  const tooWide = useMemo(
    () =>
      findTooWide(commands, widthDots).filter(
        ({ pinned, attachment }) =>
          !inUseOnly || pinned || attachment !== "none",
      ),
    [commands, widthDots, inUseOnly],
  )
  return (
    <>
      {tooWide.map((original) => (
        <Notice
          key={original.id}
          text={t("commands.tooWide", { name: original.name })}
          action={{
            label: t("common.edit"),
            onPress: () => navigation.navigate("CommandEditor", { original }),
          }}
        />
      ))}
    </>
  )
}
