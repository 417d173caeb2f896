import type { Segment } from "@/lib/escpos/segment"

export type Job = {
  slipCount: number
  /**
   * `index` counts from 0. Lines are drawn as their segments are asked for. A
   * slip is whole once only `ending` segments remain.
   */
  slip(index: number): Iterable<Segment>
  /** Finishes a slip that was cancelled halfway. */
  ending: Segment[]
  afterJob: Segment[]
}

export function* allSlips(job: Job): Generator<Segment> {
  for (let index = 0; index < job.slipCount; index++) yield* job.slip(index)
}
