import { useEffect, useState } from "react"

const MINUTE_MS = 60000

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS)

/** Changes as the clock's minute does, so that a shown time stays true. */
export function useMinute(): number {
  const [minute, setMinute] = useState(thisMinute)
  useEffect(() => {
    const timer = setInterval(() => setMinute(thisMinute()), 1000)
    return () => clearInterval(timer)
  }, [])
  return minute
}
