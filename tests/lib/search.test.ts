import { foldForSearch, searchWords } from "@/lib/search"

test.each([
  ["Straße", "STRASSE"],
  ["ΟΔΌΣ", "οδοσ"],
  ["İzmir", "izmir"],
  ["Cafe\u0301", "CAFÉ"],
  ["Pão de açúcar", "pao de acucar"],
  ["Łódź, Đà Nẵng, œuf", "lodz, da nang, oeuf"],
  ["L’été", "l'ete"],
  ["ＡＢ１", "ab1"],
  ["СВЁКЛА", "свекла"],
  ["سُكَّر أبيـــض", "سكر ابيض"],
  ["שָׁלוֹם", "שלום"],
  ["رقم ١٢٣", "رقم 123"],
  ["১২৩", "123"],
  ["ラーメン ｶﾞｽ", "らーめん がす"],
  ["Pre\u00adis\u200e", "preis"],
])("a search finds %s by %s", (one, other) => {
  expect(foldForSearch(one)).toBe(foldForSearch(other))
})

test.each(["பால்", "চিনি", "दाल", "がす", "ข้าว", "한국"])(
  "the signs that spell %s are kept",
  (word) => expect(foldForSearch(word)).toBe(word),
)

test("words are parted by any padding", () => {
  expect(searchWords(" 5KG\u00a0\u3000\t450\0 5kg\n")).toEqual(["5kg", "450"])
  expect(searchWords(" \u200b")).toEqual([])
})
