import { memo, type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, View } from "react-native"

import { loadIntoPrint } from "@/app/actions/draft"
import { showItemMenu } from "@/app/actions/item-menu"
import { navigation } from "@/app/routes"
import { EmptyState } from "@/components/empty-state"
import { IconButton } from "@/components/icon-button"
import { Label } from "@/components/label"
import { ListCard } from "@/components/list-card"
import { SearchField } from "@/components/search-field"
import { TabHeader } from "@/components/tab-header"
import { ToastSlot } from "@/components/toast-slot"
import { LIMITS } from "@/lib/limits"
import { firstWords } from "@/lib/markup/first-words"
import { reporting } from "@/providers/toast-host"
import { type SavedText, savedTitles } from "@/services/storage/saved-texts"
import {
  deleteSavedText,
  restoreSavedText,
  savedTexts,
  saveText,
  searchSavedTexts,
  useSavedSearch,
} from "@/store/saved-texts"

function showMenu(text: SavedText): void {
  showItemMenu({
    name: text.title,
    nameLimit: LIMITS.title,
    takenNames: savedTitles,
    edit: () => navigation.navigate("SavedEditor", { original: text }),
    duplicate: (title) => saveText(title, text.body),
    remove: () => deleteSavedText(text),
    restore: () => restoreSavedText(text),
  })
}

const SavedCard = memo(function SavedCard({
  text,
}: {
  text: SavedText
}): ReactElement {
  const { t } = useTranslation()
  const snippet = firstWords(text.body)
  return (
    <ListCard
      label={`${text.title}, ${snippet}`}
      onPress={() =>
        loadIntoPrint({ kind: "text", content: text.body, imagePath: null })
      }
      onLongPress={() => showMenu(text)}
      end={
        <IconButton
          icon="ellipsis-vertical-outline"
          label={t("common.actionsFor", { name: text.title })}
          onPress={() => showMenu(text)}
        />
      }
    >
      <View className="flex-1">
        <Label variant="strong">{text.title}</Label>
        <Label tone="soft" numberOfLines={1}>
          {snippet}
        </Label>
      </View>
    </ListCard>
  )
})

export default function SavedScreen(): ReactElement {
  const { t } = useTranslation()
  const items = savedTexts.useList((list) => list.items)
  const openings = savedTexts.useList((list) => list.openings)
  const search = useSavedSearch()
  useEffect(() => void reporting(savedTexts.open()), [])

  const empty = search ? (
    <EmptyState icon="search-outline" text={t("saved.noMatch")} />
  ) : (
    <EmptyState icon="bookmark-outline" text={t("saved.empty")} />
  )
  return (
    <View className="flex-1 bg-page">
      <TabHeader title={t("tabs.saved")}>
        <IconButton
          icon="add-outline"
          label={t("saved.add")}
          onPress={() => navigation.navigate("SavedEditor", {})}
        />
      </TabHeader>
      <View className="px-3 pt-3">
        <SearchField
          label={t("saved.search")}
          value={search}
          onChange={(text) => reporting(searchSavedTexts(text))}
        />
      </View>
      <FlatList
        // A new list is at its top, even if it is out of sight and cannot scroll.
        key={openings}
        data={items}
        renderItem={({ item }) => <SavedCard text={item} />}
        ListEmptyComponent={items && empty}
        onEndReached={() => reporting(savedTexts.more())}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="grow gap-3 p-3"
      />
      <ToastSlot />
    </View>
  )
}
