import type { PrinterLink } from "@/lib/sending/printer-link"
import {
  createSerialLink,
  isSerialAddress,
  type SerialLink,
} from "@/services/serial-link"
import { virtualLink } from "@/services/virtual-link"

// Firefox and Safari have no Web Serial.
const serialLink = navigator.serial && createSerialLink(navigator.serial)

function linkTo(address: string): Omit<SerialLink, "choose"> {
  return isSerialAddress(address) ? serialLink : virtualLink
}

/** The virtual printers, and any real ones that the user has chosen. */
export const printerLink: PrinterLink = {
  ...virtualLink,
  choose: serialLink?.choose,
  list: async () => [
    ...(await virtualLink.list()),
    ...((await serialLink?.list()) ?? []),
  ],
  connect: (address) => linkTo(address).connect(address),
  isConnected: (address) => linkTo(address).isConnected(address),
  disconnect: (address) => linkTo(address).disconnect(address),
  onData: (address, listener) => linkTo(address).onData(address, listener),
  onDisconnect: (address, listener) =>
    linkTo(address).onDisconnect(address, listener),
  write(address, bytes) {
    // The browser benchmark times this event.
    dispatchEvent(new CustomEvent("virtualprint", { detail: bytes }))
    return linkTo(address).write(address, bytes)
  },
}
