import { Component, type ReactNode } from "react"

import { offerUpgrade } from "@/app/actions/upgrade"
import { LocalBanner } from "@/components/local-banner"
import { storefront } from "@/services/storefront"

type AdBannerState = { hasFailed: boolean }

/** A banner that fails to load, or throws, leaves nothing behind. */
export class AdBanner extends Component<object, AdBannerState> {
  state: AdBannerState = { hasFailed: false }

  static getDerivedStateFromError(): AdBannerState {
    return { hasFailed: true }
  }

  render(): ReactNode {
    const Slot = storefront.adSlot
    if (!Slot || this.state.hasFailed) return null
    if (Slot === "local") return <LocalBanner onPress={offerUpgrade} />
    return <Slot onFail={() => this.setState({ hasFailed: true })} />
  }
}
