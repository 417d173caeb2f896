import * as fc from "fast-check"

import { type Attempt, createRig } from "@/tests/support/printer-rig"
import {
  bill,
  billLines,
  linesOn,
  photo,
} from "@/tests/support/printer-rig-slips"

const SEQUENCES = 300

/** An action, a number that picks its details, and the time until the next. */
type Step = [keyof ReturnType<typeof createShop>["actions"], number, number]

type Job = { tag: string; lines: string[]; copies: number }

function createShop() {
  const rig = createRig()
  const { bluetooth } = rig
  const printers = [
    rig.printer,
    bluetooth.addPrinter({ model: "basic", insecureOnly: true }),
  ]
  const jobs: Job[] = []
  const outcomes = new Map<string, Attempt>()
  const commands: number[] = []
  let unsettled = new Set<Promise<unknown>>()
  let lastCommand = 0
  let interleaved = 0

  for (const printer of printers)
    printer.onWrite = (bytes) => {
      if (bytes.length !== 5 || bytes[0] !== 0x1b || bytes[1] !== 0x70) return
      commands.push(bytes[4])
      if (rig.attempt?.status === "sending") interleaved++
    }

  function watch(work: Promise<unknown>) {
    const ofThisRun = unsettled
    ofThisRun.add(work)
    void work.then(() => ofThisRun.delete(work))
  }

  const actions = {
    connect(n: number) {
      printers[n % 2].connectMs = n % 5 === 0 ? 9000 : 20
      watch(rig.pick(printers[n % 2]))
    },
    print(n: number) {
      const tag = `J${jobs.length}`
      const count = n % 2 ? 0 : 1 + (n % 20)
      const copies = 1 + (n % 3)
      const lines = [`${tag} top`, ...billLines(count, tag), `${tag} end`]
      jobs.push({ tag, lines, copies })
      const content = count > 0 ? bill(count, tag) : photo(26)
      const defaultTexts = { defaultText: lines[0], secondText: lines.at(-1) }
      watch(
        rig
          .start(content, { copies, ...defaultTexts })
          .then((attempt) => outcomes.set(tag, attempt)),
      )
    },
    command: () =>
      watch(
        rig
          .command([0x1b, 0x70, 0, 25, ++lastCommand])
          .catch((error) => expect(error.code).toBe("disconnected")),
      ),
    cancel: () => rig.cancel(),
    drop(n: number) {
      for (const printer of printers)
        if (n % 2) printer.drop()
        else printer.dropAfter(n * 7)
    },
    radio: (n: number) => bluetooth.setRadio(n % 3 > 0),
    disconnect: () => watch(rig.app.queue.release()),
    background: bluetooth.pause,
    foreground() {
      bluetooth.resume()
      watch(rig.wake())
    },
    restart() {
      rig.restart()
      rig.attempt = null
      unsettled = new Set()
      watch(rig.wake())
    },
  }

  function checkPaper() {
    const papers = printers.map(linesOn)
    const turnOf = (line: string) => parseInt(line.slice(1))
    for (const paper of papers) {
      const turns = paper.map(turnOf)
      expect(turns).not.toContain(NaN)
      expect(turns).toEqual([...turns].sort((a, b) => a - b))
    }

    for (const [turn, { tag, lines, copies }] of jobs.entries()) {
      const printed = papers.flat().filter((line) => turnOf(line) === turn)
      const whole = Array(copies).fill(lines).flat()
      expect(printed).toEqual(whole.slice(0, printed.length))

      // A job that the app was killed under has no outcome.
      if (!outcomes.has(tag)) continue
      const { printed: copiesSent, status } = outcomes.get(tag)
      if (status === "sent") expect(copiesSent).toBe(copies)
      expect(printed.length).toBeGreaterThanOrEqual(copiesSent * lines.length)
      expect(printed.length).toBeLessThanOrEqual(
        (copiesSent + 1) * lines.length,
      )
    }
  }

  function checkAtRest() {
    const { chip } = rig.app.screen
    const open = chip.status === "connected" ? [chip.device.address] : []
    expect({
      isConnecting: chip.status === "connecting",
      sockets: bluetooth.sockets(),
      listeners: bluetooth.listenerCount(),
      timers: rig.app.timerCount(),
      unsettled: unsettled.size,
      interleaved,
      commands,
    }).toEqual({
      isConnecting: false,
      sockets: open,
      listeners: 3 * open.length,
      timers: 0,
      unsettled: 0,
      interleaved: 0,
      commands: [...new Set(commands)].sort((a, b) => a - b),
    })
  }

  return { rig, actions, outcomes, checkPaper, checkAtRest }
}

const step: fc.Arbitrary<Step> = fc.tuple(
  fc.constantFrom<Step[0]>(
    "print",
    "print",
    "print",
    "print",
    "connect",
    "connect",
    "command",
    "cancel",
    "drop",
    "radio",
    "disconnect",
    "background",
    "foreground",
    "restart",
  ),
  fc.nat(299),
  fc.constantFrom(0, 1, 3, 10, 25, 60, 200, 700, 3000, 8500),
)

test(`${SEQUENCES} random days in a shop keep the paper, the count and the chip right`, async () => {
  const endings = new Set<string | null>()
  const day = async (steps: Step[]) => {
    const { rig, actions, outcomes, checkPaper, checkAtRest } = createShop()
    await rig.connect()
    for (const [action, n, ms] of steps) {
      // The code of a killed app must not be left to run on.
      if (action === "restart") await rig.wait(0)
      actions[action](n)
      if (ms > 0) await rig.wait(ms)
    }
    await rig.wait(600000)
    checkAtRest()
    checkPaper()
    for (const { error } of outcomes.values()) endings.add(error)
  }
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 16 }), day),
    { numRuns: SEQUENCES, seed: 58, endOnFailure: true },
  )
  expect(endings).toEqual(new Set([null, "cancelled", "disconnected"]))
})
