import { type ConfigPlugin, withMainActivity } from "expo/config-plugins"

const ANCHOR = "    super.onCreate(null)\n"

const FORGET_OLD_INTENT = `    val fromRecents = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || (intent.flags and fromRecents) != 0) {
      intent.action = android.content.Intent.ACTION_MAIN
    }
`

/**
 * When Android restores a closed app, it hands it the intent that first started
 * it. expo-sharing would take that share again, over the present draft.
 */
const withSharesTakenOnce: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults
    if (contents.includes(FORGET_OLD_INTENT)) return mod
    if (!contents.includes(ANCHOR))
      throw new Error("MainActivity no longer calls super.onCreate(null)")
    mod.modResults.contents = contents.replace(
      ANCHOR,
      FORGET_OLD_INTENT + ANCHOR,
    )
    return mod
  })

export default withSharesTakenOnce
