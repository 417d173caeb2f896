import { daysOf, playDay } from "@/tests/app/sales/shopkeeper"

test.each(daysOf(7, 100))(
  "on random day %#, the shop ends with each slip as often as it asked, and one drawer kick a sale",
  playDay,
)
