import { emptyDatabase } from "@/services/storage/database"
import { forgetSocketKinds } from "@/services/storage/socket-kinds"
import { restoreCommands } from "@/store/commands"
import { forgetDraft } from "@/store/draft-steps"
import { history } from "@/store/history"
import { sweepImages } from "@/store/image-sweep"
import { printerQueue, restoreLastPrinter } from "@/store/printer"
import { forgetSales } from "@/store/sales"
import { searchSavedTexts } from "@/store/saved-texts"
import { resetSettings } from "@/store/settings"

/** Everything but the purchase. Call it only while nothing is printing. */
export async function eraseAllData(): Promise<void> {
  await printerQueue.release()
  await emptyDatabase()
  printerQueue.forgetPrinters()
  await forgetSales()
  await Promise.all([
    forgetSocketKinds(),
    restoreCommands(),
    restoreLastPrinter(),
    history.refresh(),
    searchSavedTexts(""),
  ])
  await resetSettings()
  await forgetDraft()
  await sweepImages()
}
