import { tapAtRandom } from "@/tests/support/random-taps"

test.each([2, 3, 4, 5, 6, 7])(
  "random taps lose no unprinted typing, and join no two pastes unasked (seed %i)",
  (seed) => tapAtRandom(seed, 150),
)
