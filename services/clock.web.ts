export { timerClock as clock } from "@/lib/clock"
