import { create, type StoreApi, type UseBoundStore } from "zustand"

import { createQueue } from "@/lib/queue"

const PAGE_SIZE = 30

type ListState<Item> = {
  /** Null until the first page has been read. */
  items: Item[] | null
  hasMore: boolean
  /** How often the list has started again from its first page. */
  openings: number
}

export type PagedList<Item> = {
  useList: UseBoundStore<StoreApi<ListState<Item>>>
  /** Reads the first page, and lets go of the rest. */
  open(): Promise<void>
  /** Reads again as much as is loaded, so that the list keeps its place. */
  refresh(): Promise<void>
  more(): Promise<void>
}

export function createPagedList<Item>(
  readPage: (after: Item | undefined, limit: number) => Promise<Item[]>,
): PagedList<Item> {
  const useList = create<ListState<Item>>(() => ({
    items: null,
    hasMore: false,
    openings: 0,
  }))
  const inTurn = createQueue()

  async function read(kept: Item[], limit: number): Promise<void> {
    const page = await readPage(kept[kept.length - 1], limit)
    useList.setState({
      items: [...kept, ...page],
      hasMore: page.length === limit,
    })
  }

  return {
    useList,
    open: () =>
      inTurn(async () => {
        await read([], PAGE_SIZE)
        useList.setState(({ openings }) => ({ openings: openings + 1 }))
      }),
    refresh: () =>
      inTurn(async () => {
        const { items } = useList.getState()
        if (items) await read([], Math.max(PAGE_SIZE, items.length))
      }),
    more: () =>
      inTurn(async () => {
        const { items, hasMore } = useList.getState()
        if (items && hasMore) await read(items, PAGE_SIZE)
      }),
  }
}
