import { useEffect, useRef, useState } from "react"
import { AppState } from "react-native"

import type { Access, Device } from "@/lib/sending/printer-link"
import { notifyFailure, reporting } from "@/providers/toast-host"
import { printerLink } from "@/services/printer-link"

type Devices = {
  /** Null until it is known. */
  access: Access | null
  paired: Device[]
  /** Unpaired devices that the last scan found. Null before any scan. */
  nearby: Device[] | null
  isScanning: boolean
  scan(): Promise<void>
  turnOn(): Promise<void>
}

type Known = Pick<Devices, "access" | "paired">

async function look(mayAsk: boolean): Promise<Known> {
  try {
    const access = await printerLink.access(mayAsk)
    return {
      access,
      paired: access === "ready" ? await printerLink.list() : [],
    }
  } catch (error) {
    notifyFailure(error)
    return { access: "ready", paired: [] }
  }
}

/** Looks again on each return from the system's settings or prompts. */
export function useDevices(): Devices {
  const [{ access, paired }, setKnown] = useState<Known>({
    access: null,
    paired: [],
  })
  const [found, setFound] = useState<Device[] | null>(null)
  const [isScanning, setIsScanning] = useState(false)
  const scanning = useRef<AbortController>(null)

  useEffect(() => {
    void look(true).then(setKnown)
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void look(false).then(setKnown)
    })
    return () => {
      subscription.remove()
      scanning.current?.abort()
    }
  }, [])

  // Each device is reported twice.
  const add = (device: Device): void =>
    setFound((list) => [
      ...new Map(
        [...(list ?? []), device].map((each) => [each.address, each]),
      ).values(),
    ])

  return {
    access,
    paired,
    isScanning,
    nearby:
      found &&
      found.filter(
        ({ address }) => !paired.some((device) => device.address === address),
      ),
    turnOn: () =>
      printerLink
        .turnOn()
        .then(() => look(false))
        .then(setKnown),
    async scan() {
      scanning.current = new AbortController()
      setFound([])
      setIsScanning(true)
      if (!(await reporting(printerLink.scan(add, scanning.current.signal))))
        setFound(null)
      setIsScanning(false)
    },
  }
}
