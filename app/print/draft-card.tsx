import type { ReactElement } from "react"
import { View } from "react-native"

import { DraftField } from "@/app/print/draft-field"
import { DraftSlip } from "@/app/print/draft-slip"
import { DraftTools } from "@/app/print/draft-tools"
import { SlipBar } from "@/app/print/slip-bar"
import { useTyping } from "@/app/print/typing"
import { exceeds, LIMITS } from "@/lib/limits"
import type { SlipKind } from "@/lib/slip/slip"
import { isBlank } from "@/lib/text"
import { useDraft } from "@/store/draft"

const SLIP = "justify-center border-t border-gray-200 bg-gray-200"

type TextStageProps = { showsField: boolean; hasRoomForBoth: boolean }

/** The field stays mounted behind the slip, so that it keeps its caret and focus. */
function TextStage({
  showsField,
  hasRoomForBoth,
}: TextStageProps): ReactElement {
  return (
    <View className="min-h-20 grow">
      <View className="absolute inset-0">
        <View
          className={`px-1.5 pb-1.5 ${showsField ? "flex-1 opacity-100" : "absolute inset-0 opacity-0"}`}
        >
          <DraftField kind="text" />
        </View>
        {(!showsField || hasRoomForBoth) && (
          <View className={`flex-1 ${SLIP}`}>
            <DraftSlip kind="text" />
          </View>
        )}
      </View>
    </View>
  )
}

type DraftCardProps = { kind: SlipKind; hasRoomForBoth: boolean }

/** The draft and its tools. It takes whatever height the screen has left. */
export function DraftCard({
  kind,
  hasRoomForBoth,
}: DraftCardProps): ReactElement {
  const isOpen = useTyping((typing) => typing.isOpen)
  const needsTyping = useDraft(
    ({ text }) => isBlank(text) || exceeds(text, LIMITS.text),
  )
  const showsField = isOpen || needsTyping
  return (
    <View className="grow overflow-hidden rounded-xl bg-white shadow-sm">
      <DraftTools kind={kind} />
      {kind === "qr" && (
        <View className="px-1.5 pb-1.5">
          <DraftField kind="qr" />
        </View>
      )}
      <SlipBar kind={kind} showsField={showsField} />
      {kind === "text" ? (
        <TextStage showsField={showsField} hasRoomForBoth={hasRoomForBoth} />
      ) : (
        <View className={`min-h-20 grow ${SLIP}`}>
          <DraftSlip kind={kind} />
        </View>
      )}
    </View>
  )
}
