import { type ReactElement, useEffect, useState } from "react"
import { Image, View } from "react-native"

import type { Choice, Sample } from "@/app/check-printer/questions"
import { Badge } from "@/components/badge"
import { Label } from "@/components/label"
import { Touchable } from "@/components/touchable"
import { paintPaper } from "@/lib/emulator/paint-paper"
import { layPaper } from "@/lib/emulator/paper"
import { bytesOf } from "@/lib/escpos/segment"
import { bitmapUri } from "@/lib/raster/bmp"
import { reporting } from "@/providers/toast-host"
import { loadJobBuilder } from "@/services/job-builder"

/** In dp, for a sample with the whole share. It fits a 320 dp screen. */
const FULL_WIDTH = 240

type SamplePaperProps = { sample: Sample }

function SamplePaper({ sample }: SamplePaperProps): ReactElement {
  const [paper] = useState(() => layPaper(bytesOf(sample.segments), sample))
  const [uri, setUri] = useState<string>()
  useEffect(() => {
    void reporting(
      loadJobBuilder().then(({ lineDrawer }) =>
        setUri(bitmapUri(paintPaper(paper, 0, paper.rows, lineDrawer))),
      ),
    )
  }, [paper])

  const width = FULL_WIDTH * (sample.share ?? 1)
  const size = { width, height: (width * paper.rows) / paper.widthDots }
  return (
    <View className="border border-gray-300 bg-white p-2">
      <View style={size}>
        {uri && (
          <Image source={{ uri }} alt="" resizeMode="stretch" style={size} />
        )}
      </View>
    </View>
  )
}

type ChoiceCardProps = { choice: Choice; badge?: string; onPress(): void }

/** One answer: the paper as it would look, over its words. */
export function ChoiceCard({
  choice,
  badge,
  onPress,
}: ChoiceCardProps): ReactElement {
  return (
    <Touchable
      aria-label={[choice.title, badge].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      className="items-start gap-2 rounded-lg bg-white p-3 shadow-sm"
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Label variant="medium" tone="accent" className="shrink">
          {choice.title}
        </Label>
        {badge && <Badge label={badge} hue="green" />}
      </View>
      <SamplePaper sample={choice.sample} />
    </Touchable>
  )
}
