import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import type { Order } from "@/lib/slip/slip"

export type SaleNumberPorts = {
  /** Resolves only once the number can never be given out again. */
  numberOrder(order: Order): Promise<Order>
  /** Gives the number to each stored entry of the sale. */
  saveSaleNumber(saleId: string, number: number): Promise<void>
}

/** Gives all attempts at a slip one number, even if the first got none. */
export type SaleNumbers = {
  /** Null if the slip shows no number. Rejects unless it is safe to print. */
  numberOf(entry: HistoryEntry): Promise<number | null>
}

export function createSaleNumbers(ports: SaleNumberPorts): SaleNumbers {
  /** An entry on the screen can be older than its sale's number. */
  const givenLate = new Map<string, Promise<number | null>>()

  async function take(order: Order): Promise<number | null> {
    return (await ports.numberOrder(order)).options.number
  }

  function takeOnce(entry: HistoryEntry): Promise<number | null> {
    const { saleId } = entry
    const taking = givenLate.get(saleId) ?? take(entry)
    givenLate.set(saleId, taking)
    taking.catch(() => givenLate.delete(saleId))
    return taking
  }

  return {
    async numberOf(entry) {
      if (entry.id === entry.saleId || entry.options.number !== null)
        return take(entry)
      const number = await takeOnce(entry)
      if (number !== null) await ports.saveSaleNumber(entry.saleId, number)
      return number
    },
  }
}
