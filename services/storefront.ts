import type { ComponentType } from "react"
import { Platform } from "react-native"

import { type Billing, createLocalBilling, noBilling } from "@/services/billing"

/** Renders a banner or nothing. It calls `onFail` if the banner cannot load. */
export type AdSlot = ComponentType<{ onFail(): void }>

type Storefront = {
  billing: Billing
  /** `local` is the app's own banner, which needs no network. */
  adSlot: AdSlot | "local" | null
}

const local: Storefront = {
  billing: createLocalBilling("granted"),
  adSlot: "local",
}

/** Attach an ad network and a billing library here. */
const release: Storefront = { billing: noBilling, adSlot: null }

export const storefront: Storefront =
  __DEV__ || Platform.OS === "web" ? local : release
