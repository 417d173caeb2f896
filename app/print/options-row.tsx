import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { setSettings } from "@/app/actions/settings"
import { showAllOptions } from "@/app/print/all-options"
import { closeField } from "@/app/print/typing"
import { useOptionsInEffect } from "@/app/print/use-options-in-effect"
import { navigation } from "@/app/routes"
import { AlignIcon } from "@/components/align-chips"
import { SizeTool } from "@/components/size-tool"
import { ToolButton } from "@/components/tool-button"
import { ToolRow } from "@/components/tool-row"
import { defaultTextSummary } from "@/lib/slip/default-text-summary"
import { ALIGNMENTS, FONT_SIZES } from "@/lib/geometry"
import type { SlipKind } from "@/lib/slip/slip"
import { useSettings } from "@/store/settings"

function following<Value>(values: readonly Value[], value: Value): Value {
  return values[(values.indexOf(value) + 1) % values.length]
}

/** Shows the slip too, since that is where the change can be seen. */
const change: typeof setSettings = (settings) => {
  closeField()
  setSettings(settings)
}

type OptionsRowProps = { kind: SlipKind }

/** One tap changes an option. One that cannot change the slip is dimmed in place. */
export function OptionsRow({ kind }: OptionsRowProps): ReactElement {
  const { t } = useTranslation()
  const settings = useSettings()
  const inEffect = useOptionsInEffect(kind)
  const defaultText = defaultTextSummary(settings, t)
  const { fontSize, align } = settings
  return (
    <ToolRow className="px-2 pt-1">
      <SizeTool
        size={fontSize}
        disabled={kind !== "text"}
        onPress={() =>
          change((now) => ({ fontSize: following(FONT_SIZES, now.fontSize) }))
        }
      />
      <ToolButton
        className="grow"
        icon={(colour) => <AlignIcon align={align} color={colour} />}
        label={t("print.option.align")}
        spokenLabel={`${t("print.option.align")}: ${t(`align.${align}`)}`}
        disabled={!inEffect.align}
        onPress={() =>
          change((now) => ({ align: following(ALIGNMENTS, now.align) }))
        }
      />
      <ToolButton
        className="grow"
        icon="calendar-outline"
        label={t("print.option.date")}
        spokenLabel={t("print.date")}
        isOn={settings.dateEnabled}
        onPress={() => change({ dateEnabled: !settings.dateEnabled })}
      />
      {defaultText ? (
        <ToolButton
          className="grow"
          icon="storefront-outline"
          label={t("print.option.defaultText")}
          spokenLabel={`${t("defaultText.title")}, ${defaultText}`}
          isOn={settings.defaultTextEnabled}
          onPress={() =>
            change({ defaultTextEnabled: !settings.defaultTextEnabled })
          }
        />
      ) : (
        <ToolButton
          className="grow"
          icon="storefront-outline"
          label={t("print.option.defaultText")}
          spokenLabel={t("defaultText.edit")}
          onPress={() => navigation.navigate("DefaultText")}
        />
      )}
      <ToolButton
        className="grow"
        icon="language-outline"
        label={t("print.option.strict")}
        spokenLabel={t("print.strict")}
        isOn={settings.strictMode}
        disabled={!inEffect.strict}
        onPress={() => change({ strictMode: !settings.strictMode })}
      />
      <ToolButton
        className="grow"
        icon="options-outline"
        label={t("print.option.more")}
        spokenLabel={t("print.moreOptions")}
        onPress={() => showAllOptions(kind)}
      />
    </ToolRow>
  )
}
