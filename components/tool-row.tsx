import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useState,
} from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"

import { CappedText } from "@/components/capped-text"

/** No single row of controls is this tall at any text size. */
const TWO_ROWS = 92

const IsCrowded = createContext(false)

/** Whether the row around this control has no room for names beside icons. */
export function useIsCrowded(): boolean {
  return use(IsCrowded)
}

type ToolRowProps = {
  /** Changes when the row holds other controls, which may fit again. */
  contents?: string
  className?: string
  children: ReactNode
}

/** A row whose controls grow shorter if long words or large text would wrap it. */
export function ToolRow({
  contents,
  className = "",
  children,
}: ToolRowProps): ReactElement {
  const { language } = useTranslation().i18n
  const { width, fontScale } = useWindowDimensions()
  const situation = [contents, language, width, fontScale].join()
  const [crowded, setCrowded] = useState<string[]>([])
  const isCrowded = crowded.includes(situation)
  return (
    <CappedText
      className={`flex-row flex-wrap content-center items-center ${className}`}
      onLayout={({ nativeEvent }) => {
        if (!isCrowded && nativeEvent.layout.height >= TWO_ROWS)
          setCrowded([...crowded, situation])
      }}
    >
      <IsCrowded value={isCrowded}>{children}</IsCrowded>
    </CappedText>
  )
}
