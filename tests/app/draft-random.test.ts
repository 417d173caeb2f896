import { tapAtRandom } from "@/tests/support/random-taps"

test("random taps lose no unprinted typing, and join no two pastes unasked", () =>
  tapAtRandom(1, 60))
