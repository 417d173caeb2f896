import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CommandList } from "@/app/commands/command-list"
import { PrintSteps } from "@/app/commands/print-steps"
import { usePrinterNames } from "@/app/commands/use-printer-names"
import { useReveal } from "@/app/commands/use-reveal"
import { navigation } from "@/app/routes"
import { TooWideCodes } from "@/app/too-wide-codes"
import { Button } from "@/components/button"
import { EmptyState } from "@/components/empty-state"
import { Label } from "@/components/label"
import { StackedScreen } from "@/components/stacked-screen"
import { PRESETS } from "@/lib/commands/presets"
import { render } from "@/lib/message"
import { ask, type Option } from "@/providers/sheet-host"
import {
  useCommands,
  useCurrentCommands,
  useLastPlaced,
} from "@/store/commands"
import { useSettings } from "@/store/settings"

/** Leaves the heading above a new command in view. */
const REVEAL_MARGIN = 160

type GroupProps = { title: string; children: ReactNode }

function Group({ title, children }: GroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} className="gap-2 pb-2">
      <Label variant="heading" role="heading">
        {title}
      </Label>
      {children}
    </View>
  )
}

export default function CommandsScreen(): ReactElement {
  const { t } = useTranslation()
  const all = useCommands((state) => state.commands)
  const current = useCurrentCommands()
  const unattached = current.filter(({ attachment }) => attachment === "none")
  const others = all.filter((command) => !current.includes(command))
  const printerNames = usePrinterNames()
  const address = useSettings((settings) => settings.printerAddress)
  const printerName = address && printerNames[address]

  const { scrollRef, contentRef, reveal } = useReveal(REVEAL_MARGIN)
  const lastPlacedRef = useRef<View>(null)
  const context = { printerNames, lastPlacedRef }
  const lastPlaced = useLastPlaced()
  const revealed = useRef(lastPlaced)
  const isFocused = useIsFocused()
  useEffect(() => {
    if (!isFocused || revealed.current === lastPlaced) return
    revealed.current = lastPlaced
    reveal(lastPlacedRef)
  }, [isFocused, lastPlaced, reveal])

  const showPresets = (): void => {
    const byMaker = { hue: "amber", label: t("commands.byMaker") } as const
    const options = PRESETS.map(
      ({ name: message, value, makerDependent, asks }): Option => {
        const name = render(message, t)
        return {
          title: name,
          // U+200E keeps `10 04 04` in order on a right-to-left phone.
          hint: asks ? undefined : `\u200e${value}`,
          badge: makerDependent ? byMaker : undefined,
          onPress: () =>
            navigation.navigate("CommandEditor", {
              start: { name, value },
              preset: asks,
            }),
        }
      },
    )
    ask({ title: t("commands.presets"), options })
  }

  const buttons = (
    <>
      <Button
        kind="outline"
        className="grow"
        label={t("commands.presets")}
        onPress={showPresets}
      />
      <Button
        className="grow"
        label={t("commands.add")}
        onPress={() => navigation.navigate("CommandEditor", {})}
      />
    </>
  )
  return (
    <StackedScreen buttons={buttons} scrollRef={scrollRef}>
      <View ref={contentRef} collapsable={false} className="grow gap-3">
        <TooWideCodes />
        {all.length === 0 ? (
          <EmptyState icon="code-slash-outline" text={t("commands.empty")} />
        ) : (
          <Group
            title={
              printerName
                ? t("commands.printOn", { name: printerName })
                : t("commands.print")
            }
          >
            <PrintSteps commands={current} {...context} />
          </Group>
        )}
        {unattached.length > 0 && (
          <Group title={t("commands.unattached")}>
            <CommandList commands={unattached} {...context} />
          </Group>
        )}
        {others.length > 0 && (
          <Group title={t("commands.otherPrinters")}>
            <CommandList isMixed commands={others} {...context} />
          </Group>
        )}
      </View>
    </StackedScreen>
  )
}
