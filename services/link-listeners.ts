import type { PrinterLink } from "@/lib/sending/printer-link"

type LinkListeners = Pick<PrinterLink, "onData" | "onDisconnect"> & {
  emitData(address: string, bytes: Uint8Array): void
  emitDisconnect(address: string): void
}

/** The listeners of a link in the browser, by address. */
export function createLinkListeners(): LinkListeners {
  const replies = new EventTarget()
  const drops = new EventTarget()
  return {
    emitData: (address, detail) =>
      void replies.dispatchEvent(new CustomEvent(address, { detail })),
    emitDisconnect: (address) => void drops.dispatchEvent(new Event(address)),
    onData(address, listener) {
      const hear = (event: Event): void =>
        listener((event as CustomEvent<Uint8Array>).detail)
      replies.addEventListener(address, hear)
      return () => replies.removeEventListener(address, hear)
    },
    onDisconnect(address, listener) {
      drops.addEventListener(address, listener)
      return () => drops.removeEventListener(address, listener)
    },
  }
}
