/**
 * A slip that was started and not counted. A `spoiled` one is known to be
 * incomplete. Of an `unsure` one, only the paper can tell.
 */
export type Doubt = { place: number; state: "spoiled" | "unsure" }

/** The one record that all attempts at a print read and write. */
export type Sale = {
  id: string
  /** The places of the slips that were asked for and are not on paper, in order. */
  left: number[]
  /** Those among them that the user has yet to answer for. */
  doubts: Doubt[]
  /** `unsure` from when the commands leave until they are known to have arrived. */
  afterJob: "due" | "unsure" | "done"
  /** An attempt has not ended. At launch, that means that the app was killed. */
  isUnderWay: boolean
  /** The user has printed the same content anew, so Print no longer offers this. */
  isSetAside: boolean
}

export function finishedSale(id: string): Sale {
  return {
    id,
    left: [],
    doubts: [],
    afterJob: "done",
    isUnderWay: false,
    isSetAside: false,
  }
}

export function newSale(id: string, places: number[]): Sale {
  return { ...finishedSale(id), left: places, afterJob: "due" }
}

export function isFinished({ left, afterJob, isUnderWay }: Sale): boolean {
  return left.length === 0 && afterJob === "done" && !isUnderWay
}

/** Between attempts. With no after-job commands, its last slip finishes it. */
export function atRest(sale: Sale, hasAfterJob: boolean): Sale {
  const isDone = sale.left.length === 0 && !hasAfterJob
  return {
    ...sale,
    isUnderWay: false,
    afterJob: isDone ? "done" : sale.afterJob,
  }
}

export function withoutDoubts(sale: Sale, places: number[]): Sale {
  const doubts = sale.doubts.filter(({ place }) => !places.includes(place))
  return { ...sale, doubts }
}

export function withDoubt(sale: Sale, doubt: Doubt): Sale {
  const { doubts } = withoutDoubts(sale, [doubt.place])
  return {
    ...sale,
    doubts: [...doubts, doubt].sort((a, b) => a.place - b.place),
  }
}

/** All of these are to be printed, also any that were on paper or in doubt. */
export function withLeft(sale: Sale, places: number[]): Sale {
  const left = [...new Set([...sale.left, ...places])].sort((a, b) => a - b)
  return { ...withoutDoubts(sale, places), left }
}

export function withPrinted(sale: Sale, places: number[]): Sale {
  const left = sale.left.filter((place) => !places.includes(place))
  return { ...withoutDoubts(sale, places), left }
}
