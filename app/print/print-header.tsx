import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { switchMode } from "@/app/actions/draft"
import { FrameButton } from "@/app/frame/frame"
import { navigation } from "@/app/routes"
import { ChipGroup } from "@/components/chip-group"
import { Icon } from "@/components/icon"
import { StatusChip } from "@/components/status-chip"
import { TabHeader } from "@/components/tab-header"
import { ToolRow, useIsCrowded } from "@/components/tool-row"
import { SLIP_KINDS } from "@/lib/slip/slip"
import { useActivity } from "@/store/activity"
import { useDraft } from "@/store/draft"

const MODE_ICONS = {
  text: "document-text-outline",
  image: "image-outline",
  qr: "qr-code-outline",
} as const

function Modes(): ReactElement {
  const { t } = useTranslation()
  const kind = useDraft((draft) => draft.kind)
  const isCrowded = useIsCrowded()
  const chips = SLIP_KINDS.map((value) => ({
    value,
    label: t(`kind.${value}`),
    face: (colour: string) =>
      isCrowded ? <Icon name={MODE_ICONS[value]} color={colour} /> : null,
  }))
  return (
    <ChipGroup
      label={t("kind.label")}
      showsLabel={false}
      chips={chips}
      value={kind}
      onChange={switchMode}
    />
  )
}

function Printer(): ReactElement {
  const connection = useActivity((state) => state.connection)
  return (
    <>
      <StatusChip
        connection={connection}
        onPress={() => navigation.navigate("PrinterPicker")}
      />
      <FrameButton />
    </>
  )
}

type PrintHeaderProps = {
  isTall: boolean
  /** The header gives its room to the field while the keyboard is up. */
  isHidden: boolean
}

/** On a short phone the modes take the title's place, and leave a row to the slip. */
export function PrintHeader({
  isTall,
  isHidden,
}: PrintHeaderProps): ReactElement {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  if (isHidden) return <View style={{ paddingTop: top }} />
  if (isTall)
    return (
      <>
        <TabHeader title={t("tabs.print")}>
          <Printer />
        </TabHeader>
        <ToolRow className="px-2 pt-2">
          <Modes />
        </ToolRow>
      </>
    )
  return (
    <View
      className="border-b border-gray-200 bg-white"
      style={{ paddingTop: top }}
    >
      <ToolRow className="gap-x-1 py-1 ps-2">
        <View>
          <Modes />
        </View>
        <View className="grow basis-44 flex-row items-center justify-end">
          <Printer />
        </View>
      </ToolRow>
    </View>
  )
}
