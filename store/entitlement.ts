import * as v from "valibot"
import { create } from "zustand"

import { failingAs, Failure } from "@/lib/failure"
import { withValidFields } from "@/lib/valid-fields"
import {
  type Entitlement,
  FREE_TIER,
  UPGRADE_PRODUCT_ID,
} from "@/services/billing"
import { readValue, writeValue } from "@/services/storage/values"
import { storefront } from "@/services/storefront"

const entitlementSchema = v.object({
  isPaid: v.boolean(),
  productId: v.string(),
  purchaseToken: v.string(),
  verifiedAt: v.string(),
})

export const useEntitlement = create<Entitlement>(() => FREE_TIER)

async function keep(entitlement: Entitlement): Promise<void> {
  await writeValue("entitlement", entitlement)
  useEntitlement.setState(entitlement)
}

export async function restoreEntitlement(): Promise<void> {
  useEntitlement.setState(
    withValidFields(
      entitlementSchema,
      await readValue("entitlement"),
      FREE_TIER,
    ),
  )
}

/** Follows a refund. Where the store cannot say, the tier stays. */
export async function recheckEntitlement(): Promise<void> {
  const current = await storefront.billing.getEntitlement().catch(() => null)
  if (current) await keep(current)
}

export async function buyUpgrade(): Promise<void> {
  const bought = await failingAs("purchaseFailed", () =>
    storefront.billing.purchase(UPGRADE_PRODUCT_ID),
  )
  if (!bought.isPaid) throw new Failure("purchaseFailed")
  await keep(bought)
}

/** Resolves with whether there was a purchase to restore. */
export async function restorePurchase(): Promise<boolean> {
  const found = await failingAs("purchaseFailed", () =>
    storefront.billing.restore(),
  )
  if (found.isPaid) await keep(found)
  return found.isPaid
}
