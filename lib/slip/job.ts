import type { Segment } from "@/lib/escpos/segment"

export type Job = {
  copies: number
  /**
   * `index` counts from 0. Lines are drawn as their segments are asked for. A
   * copy is whole once only `ending` segments remain.
   */
  copy(index: number): Iterable<Segment>
  /** Finishes a copy that was cancelled halfway. */
  ending: Segment[]
  afterJob: Segment[]
}

export function* allCopies(job: Job): Generator<Segment> {
  for (let index = 0; index < job.copies; index++) yield* job.copy(index)
}
