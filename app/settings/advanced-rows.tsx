import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { chooseSetting, setSettings } from "@/app/actions/settings"
import { navigation } from "@/app/routes"
import { LinkRow } from "@/components/link-row"
import { SwitchRow } from "@/components/switch-row"
import { codeTableOf } from "@/lib/escpos/code-pages"
import {
  PACES,
  PICTURE_COMMAND_NAMES,
  type PictureCommand,
} from "@/lib/settings"
import { tablesToTry } from "@/lib/slip/check-slip"
import { ask, type Option } from "@/providers/sheet-host"
import { useSettings } from "@/store/settings"

const SPELLINGS: Record<PictureCommand, string> = {
  raster: "GS v 0",
  columns: "ESC * 33",
}

/** What Check the printer sets, for those who would set it by hand. */
export function AdvancedRows(): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()

  const chooseTable = (): void => {
    const options: Option[] = tablesToTry(settings).map((codeTable) => ({
      title: `ESC t ${codeTable}`,
      chosen: codeTable === codeTableOf(settings),
      onPress: () => setSettings({ codeTable }),
    }))
    options.push({
      title: t("settings.otherTable"),
      hint: t("settings.otherTableHint"),
      onPress: () => navigation.navigate("CodeTable"),
    })
    ask({
      title: t("settings.codeTable"),
      message: t("settings.codeTableHint"),
      options,
    })
  }

  const choosePace = (): void =>
    chooseSetting(
      "pace",
      t("settings.pace"),
      PACES.map((value) => ({
        value,
        title: t(`settings.paces.${value}`),
        hint: t(`settings.paceHints.${value}`),
      })),
    )

  const choosePictureCommand = (): void =>
    chooseSetting(
      "pictureCommand",
      t("settings.pictureCommand"),
      PICTURE_COMMAND_NAMES.map((value) => ({
        value,
        title: SPELLINGS[value],
        hint: t(`settings.pictureCommands.${value}`),
      })),
    )

  return (
    <>
      <LinkRow
        icon="keypad-outline"
        title={t("settings.codeTable")}
        hint={String(codeTableOf(settings))}
        onPress={chooseTable}
      />
      <LinkRow
        icon="speedometer-outline"
        hue="green"
        title={t("settings.pace")}
        hint={t(`settings.paces.${settings.pace}`)}
        onPress={choosePace}
      />
      <LinkRow
        icon="image-outline"
        hue="amber"
        title={t("settings.pictureCommand")}
        hint={SPELLINGS[settings.pictureCommand]}
        onPress={choosePictureCommand}
      />
      <SwitchRow
        icon="brush-outline"
        title={t("settings.drawsAllText")}
        hint={t("settings.drawsAllTextHint")}
        value={settings.drawsAllText}
        onChange={(drawsAllText) => setSettings({ drawsAllText })}
      />
    </>
  )
}
