import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useStoredPreview } from "@/app/preview/use-preview"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { PaperStrip } from "@/components/paper-strip"
import { SlipStepper } from "@/components/slip-stepper"
import { Spinner } from "@/components/spinner"
import type { Preview } from "@/lib/emulator/preview"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { ask } from "@/providers/sheet-host"
import { labelsOf, placeName } from "@/store/sale-words"

/** Leaves Reprint in view on a small phone. */
const FOLDED_HEIGHT = 200

function FoldedPaper({ preview }: { preview: Preview }): ReactElement {
  const { t } = useTranslation()
  const [isUnfolded, setIsUnfolded] = useState(false)
  const [height, setHeight] = useState(0)
  const strips = isUnfolded ? preview.strips : Math.min(2, preview.strips)
  const spoken = [t("preview.paper"), ...preview.paper.lines.filter(Boolean)]
  return (
    <>
      <View
        role="img"
        accessible
        aria-label={spoken.join("\n")}
        className="mt-2 overflow-hidden"
        style={isUnfolded ? undefined : { height: FOLDED_HEIGHT }}
      >
        <View
          className="self-center bg-white pt-2"
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          {Array.from({ length: strips }, (_, strip) => (
            <PaperStrip key={strip} roll={preview} strip={strip} />
          ))}
        </View>
      </View>
      {!isUnfolded && height > FOLDED_HEIGHT && (
        <Button
          kind="plain"
          label={t("preview.showAll")}
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </>
  )
}

type EntryPaperProps = {
  entry: HistoryEntry
  place: number
  onPlace(place: number): void
}

function PlaceStepper({
  entry,
  place,
  onPlace,
}: EntryPaperProps): ReactElement {
  const { t } = useTranslation()
  const { places, copies } = entry
  // The copies of a slip are a step away from its first.
  const listed = places.filter(
    (at, index) => places.length <= 10 || index === 0 || at % copies === 0,
  )
  const choose = (): void =>
    ask({
      title: t("history.choose"),
      options: listed.map((at) => ({
        title: placeName(entry, at),
        hint: labelsOf(entry, at).join(", "),
        chosen: at === place,
        onPress: () => onPlace(at),
      })),
    })
  return (
    <View className="flex-row flex-wrap items-center justify-between bg-white">
      <SlipStepper
        slip={places.indexOf(place)}
        slips={places.length}
        onChange={(index) => onPlace(places[index])}
      />
      <Button
        kind="plain"
        icon="list-outline"
        label={t("history.choose")}
        onPress={choose}
      />
    </View>
  )
}

/** One of an entry's slips, as Reprint would print it. */
export function EntryPaper(props: EntryPaperProps): ReactElement {
  const { t } = useTranslation()
  const { preview, failure } = useStoredPreview(props.entry, props.place) ?? {}
  return (
    <View className="overflow-hidden rounded-xl bg-gray-200 shadow-sm">
      {props.entry.places.length > 1 && <PlaceStepper {...props} />}
      {preview ? (
        <FoldedPaper preview={preview} />
      ) : (
        <View className="mt-2" style={{ minHeight: FOLDED_HEIGHT }}>
          {failure ? (
            <EmptyState
              icon="alert-circle-outline"
              text={t(`failure.${failure}`)}
            />
          ) : (
            <Spinner />
          )}
        </View>
      )}
    </View>
  )
}
