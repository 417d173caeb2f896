import type { PrinterLink } from "@/lib/sending/printer-link"
import { virtualLink } from "@/services/virtual-link"

/** Each write is also an event on the page, which the browser benchmark times. */
export const printerLink: PrinterLink = {
  ...virtualLink,
  write(address, bytes) {
    dispatchEvent(new CustomEvent("virtualprint", { detail: bytes }))
    return virtualLink.write(address, bytes)
  },
}
