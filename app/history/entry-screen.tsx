import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { loadIntoPrint } from "@/app/actions/draft"
import { notesOf, saleOptions, startAgain } from "@/app/actions/sale-options"
import { deleteWithUndo } from "@/app/history/delete-entry"
import { factsOf, outcomeNote } from "@/app/history/entry-facts"
import { EntryPaper } from "@/app/history/entry-paper"
import type { ScreenProps } from "@/app/routes"
import { ActionRow } from "@/components/action-row"
import { Label } from "@/components/label"
import { Notice } from "@/components/notice"
import { SectionCard } from "@/components/section-card"
import { StackedScreen } from "@/components/stacked-screen"
import type { Option } from "@/providers/sheet-host"
import { history } from "@/store/history"
import { currentLanguage } from "@/store/language"
import { cancelWaiting } from "@/store/printing"
import { placeName } from "@/store/sale-words"
import { useLiveEntry } from "@/store/sales"
import { useSettings } from "@/store/settings"

export default function EntryScreen({
  route,
  navigation,
}: ScreenProps<"HistoryEntry">): ReactElement {
  const { t } = useTranslation()
  const opened = route.params.entry
  const stored = history.useList(
    ({ items }) => items?.find(({ id }) => id === opened.id) ?? opened,
  )
  const { entry, sale, stage } = useLiveEntry(stored)
  const [place, setPlace] = useState(
    entry.places.find((at) => sale.doubts.some((it) => it.place === at)) ??
      entry.places[0],
  )
  const { name, detail } = factsOf(
    entry,
    useSettings((settings) => settings.dateFormat),
    currentLanguage(),
  )

  const alone: Option = {
    title: t("history.alone"),
    hint: placeName(entry, place),
    icon: "document-outline",
    onPress: () => startAgain(entry, [place]),
  }
  const cancel: Option = {
    title: t("common.cancel"),
    icon: "close-circle-outline",
    hue: "red",
    onPress: () => cancelWaiting(entry.id),
  }
  const remove: Option = {
    title: t("common.delete"),
    icon: "trash-outline",
    hue: "red",
    onPress: () => deleteWithUndo(entry),
  }
  const canPrint = !entry.isDamaged && !sale.isUnderWay
  const leaving = (option: Option): ReactElement => (
    <ActionRow
      key={option.title}
      {...option}
      onPress={() => {
        navigation.goBack()
        option.onPress()
      }}
    />
  )
  const notice = entry.isDamaged
    ? t("history.damaged")
    : sale.isUnderWay
      ? t("job.busy")
      : notesOf(entry).join("\n")
  const outcome = stage ? t(`history.${stage}`) : outcomeNote(entry, sale)

  return (
    <StackedScreen>
      <View className="px-1">
        <Label variant="strong" role="heading" numberOfLines={2}>
          {name}
        </Label>
        <Label tone="soft">
          {[detail, entry.printerName, outcome].filter(Boolean).join(" · ")}
        </Label>
      </View>
      {!!notice && <Notice text={notice} />}
      {!entry.isDamaged && (
        <EntryPaper entry={stored} place={place} onPlace={setPlace} />
      )}
      <SectionCard>
        {stage === "waiting" && leaving(cancel)}
        {canPrint && saleOptions(entry).map(leaving)}
        {canPrint && entry.places.length > 1 && leaving(alone)}
        <ActionRow
          title={t("history.copyToPrint")}
          icon="copy-outline"
          onPress={() =>
            loadIntoPrint({ ...entry, treatment: entry.options.treatment })
          }
        />
        {!stage && leaving(remove)}
      </SectionCard>
    </StackedScreen>
  )
}
