import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useShallow } from "zustand/react/shallow"

import { runNow } from "@/app/actions/run-command"
import { FrameButton } from "@/app/frame/frame"
import { SlipPreview } from "@/app/preview/slip-preview"
import { ImageCard } from "@/app/print/image-card"
import { OptionsCard } from "@/app/print/options-card"
import { PrintBar } from "@/app/print/print-bar"
import { TextInputCard } from "@/app/print/text-input-card"
import { navigation } from "@/app/routes"
import { Button } from "@/components/button"
import { ChipGroup } from "@/components/chip-group"
import { FormScreen } from "@/components/form-screen"
import { StatusChip } from "@/components/status-chip"
import { TabHeader } from "@/components/tab-header"
import { SLIP_KINDS } from "@/lib/slip/slip"
import { reporting } from "@/providers/toast-host"
import { useActivity } from "@/store/activity"
import { useCommands } from "@/store/commands"
import { changeDraft, contentOf, useDraft } from "@/store/draft"

function Header(): ReactElement {
  const { t } = useTranslation()
  const connection = useActivity((state) => state.connection)
  return (
    <TabHeader title={t("tabs.print")}>
      <StatusChip
        connection={connection}
        onPress={() => navigation.navigate("PrinterPicker")}
      />
      <FrameButton />
    </TabHeader>
  )
}

function PinnedCommands(): ReactElement | null {
  const { t } = useTranslation()
  const pinned = useCommands(
    useShallow(({ commands }) => commands.filter((command) => command.pinned)),
  )
  if (pinned.length === 0) return null
  return (
    <View className="flex-row flex-wrap gap-2">
      {pinned.map(({ id, name, value }) => (
        <Button
          key={id}
          kind="outline"
          icon="flash-outline"
          label={name}
          spokenLabel={t("commands.runNamed", { name })}
          onPress={() => runNow(value)}
          className="grow"
        />
      ))}
    </View>
  )
}

function DraftPreview(): ReactElement {
  return <SlipPreview content={useDraft(useShallow(contentOf))} />
}

export default function PrintScreen(): ReactElement {
  const { t } = useTranslation()
  const kind = useDraft((draft) => draft.kind)
  return (
    <FormScreen header={<Header />} footer={<PrintBar />}>
      <View>
        <ChipGroup
          label={t("kind.label")}
          showsLabel={false}
          chips={SLIP_KINDS.map((value) => ({
            value,
            label: t(`kind.${value}`),
          }))}
          value={kind}
          onChange={(chosen) => void reporting(changeDraft({ kind: chosen }))}
        />
      </View>
      {kind === "image" ? (
        <ImageCard />
      ) : (
        <TextInputCard key={kind} kind={kind} />
      )}
      <PinnedCommands />
      <DraftPreview />
      <OptionsCard />
    </FormScreen>
  )
}
