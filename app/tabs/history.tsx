import { useNavigationState } from "@react-navigation/native"
import { isToday } from "date-fns/isToday"
import { isYesterday } from "date-fns/isYesterday"
import { type ReactElement, useEffect, useMemo, useRef } from "react"
import { useTranslation } from "react-i18next"
import { SectionList, View } from "react-native"

import { offerUpgrade } from "@/app/actions/upgrade"
import { HistoryRow } from "@/app/history/history-row"
import { useMinute } from "@/app/hooks/use-minute"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { Label } from "@/components/label"
import { Notice } from "@/components/notice"
import { TabHeader } from "@/components/tab-header"
import { ToastSlot } from "@/components/toast-slot"
import { deviceMoment, writeMoment } from "@/lib/calendar/dates"
import { byDay } from "@/lib/calendar/days"
import { confirm } from "@/providers/sheet-host"
import { dismissToast, reporting } from "@/providers/toast-host"
import { useEntitlement } from "@/store/entitlement"
import { history, setHistoryShown, useHasHiddenEntries } from "@/store/history"
import { currentLanguage } from "@/store/language"
import { clearHistory } from "@/store/sales"

export default function HistoryScreen(): ReactElement {
  const { t } = useTranslation()
  const entries = history.useList((list) => list.items)
  const sections = useMemo(() => byDay(entries ?? []), [entries])
  const isPaid = useEntitlement((entitlement) => entitlement.isPaid)
  const hasHidden = useHasHiddenEntries()
  // It stays the chosen tab under an open entry, and keeps its place there.
  const isChosen = useNavigationState(
    ({ routes, index }) => routes[index].name === "History",
  )
  useMinute()
  useEffect(() => void reporting(setHistoryShown(isChosen)), [isChosen, isPaid])

  const list = useRef<SectionList>(null)
  const openings = history.useList(({ openings }) => openings)
  const newest = entries?.[0]?.id
  useEffect(
    () =>
      list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false }),
    [openings, newest],
  )

  const dayName = (date: Date): string => {
    if (isToday(date)) return t("history.today")
    if (isYesterday(date)) return t("history.yesterday")
    return writeMoment(deviceMoment(date), "PPP", currentLanguage())
  }

  const clearAll = async (): Promise<void> => {
    if (
      await confirm(
        t("history.clearTitle"),
        t("history.clearMessage"),
        t("history.clearAll"),
      )
    ) {
      // An Undo that is still in view would bring an entry back.
      dismissToast()
      await reporting(clearHistory())
    }
  }

  return (
    <View className="flex-1 bg-page">
      <TabHeader title={t("tabs.history")}>
        <Button kind="plain" label={t("history.clearAll")} onPress={clearAll} />
      </TabHeader>
      <SectionList
        ref={list}
        sections={sections}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        renderSectionHeader={({ section }) => (
          <Label variant="strong" role="heading" className="px-1 pt-1">
            {dayName(section.date)}
          </Label>
        )}
        ListHeaderComponent={
          isPaid ? null : (
            <Notice
              text={t("history.freeNote")}
              action={{ label: t("settings.upgrade"), onPress: offerUpgrade }}
            />
          )
        }
        ListEmptyComponent={
          entries && (
            <EmptyState
              icon="time-outline"
              text={t(hasHidden ? "history.onlyHidden" : "history.empty")}
            />
          )
        }
        onEndReached={() => reporting(history.more())}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        contentContainerStyle={{ flexGrow: 1, gap: 8, padding: 12 }}
      />
      <ToastSlot />
    </View>
  )
}
