import { load, phone } from "@/tests/support/phone"
import { pastEntry } from "@/tests/support/stored-data"

const history = () => load("@/services/storage/history")
const texts = () => load("@/services/storage/saved-texts")

const saveText = (title: string, body = "-") =>
  texts().putSavedText({ id: title, title, body, createdAt: "", updatedAt: "" })

async function allPages(readPage): Promise<string[]> {
  const items = []
  for (let page; (page = await readPage(items.at(-1))).length > 0;)
    items.push(...page)
  return items.map(({ id }) => id)
}

function lastPlan(): string {
  const { sql, values } = phone.database.log.at(-1)!
  return phone.database
    .rows(`EXPLAIN QUERY PLAN ${sql}`, ...values)
    .map(({ detail }) => detail)
    .join("\n")
}

describe("searching saved texts", () => {
  const TITLES = [
    "Чай с молоком",
    "ΟΔΟΣ 5",
    "Straße",
    "CAFÉ",
    "İstanbul",
    "ＡＢＣ ｶﾌｪ",
    "அரிசி",
    "Rice 5kg\u00a0      450",
    "Dal 5kg 120",
    '5" nails',
    "10% off",
    "100 off",
    "a_z",
    "a-z",
    "it's",
    "c:\\dir",
  ]

  test.each([
    ["чАЙ", "Чай с молоком"],
    ["οδος", "ΟΔΟΣ 5"],
    ["STRASSE", "Straße"],
    ["cafe\u0301", "CAFÉ"],
    ["cafe", "CAFÉ"],
    ["5kg 450", "Rice 5kg\u00a0      450"],
    ["450  rice", "Rice 5kg\u00a0      450"],
    ['"', '5" nails'],
    [" istanbul ", "İstanbul"],
    ["abc カフェ", "ＡＢＣ ｶﾌｪ"],
    ["அரி", "அரிசி"],
    ["10%", "10% off"],
    ["%", "10% off"],
    ["a_z", "a_z"],
    ["'", "it's"],
    ["\\", "c:\\dir"],
  ])("%s finds only %s", async (search, title) => {
    for (const each of TITLES) await saveText(each)
    const found = await texts().savedTextsPage(search, undefined, 30)
    expect(found.map((text) => text.title)).toEqual([title])
  })

  test("looks in the body, also past a NUL", async () => {
    await saveText("Bill", "Rice\0 and Sugar")
    expect(await texts().savedTextsPage("sugar", undefined, 30)).toMatchObject([
      { body: "Rice and Sugar" },
    ])
  })
})

describe("paging", () => {
  const IDS = Array.from({ length: 25 }, (_, index) => `${124 - index}`)

  test("history loses and repeats nothing where times are equal", async () => {
    for (const [index, id] of IDS.entries())
      await history().putEntry(pastEntry(id, Math.floor(index / 4)))
    expect(
      await allPages((after) => history().entriesPage("", after, 7)),
    ).toEqual(IDS)
  })

  test("nor do saved texts", async () => {
    for (const id of IDS) await saveText(id)
    expect(
      await allPages((after) => texts().savedTextsPage("", after, 7)),
    ).toEqual(IDS)
  })

  test("an entry comes back as it was stored", async () => {
    const entry = pastEntry("அரிசி ₹50 🙂", 0, { isConfirmed: true })
    await history().putEntry(entry)
    expect(await history().entriesPage("", undefined, 1)).toEqual([entry])
  })
})

describe("query plans", () => {
  test("a page of history is a range of its index, with no sorting", async () => {
    await history().entriesPage("2025", pastEntry("a", 0), 30)
    expect(lastPlan()).toBe(
      "SEARCH history USING INDEX historyByTime (createdAt>? AND (createdAt,id)<(?,?))",
    )
  })

  test("so is a page of saved texts", async () => {
    await texts().savedTextsPage("tea", undefined, 30)
    expect(lastPlan()).toContain(
      "SEARCH savedTexts USING INDEX savedTextsByTime ((updatedAt,id)<(?,?))",
    )
    expect(lastPlan()).not.toContain("B-TREE")
  })

  test("a launch reads only the entries of unfinished sales", async () => {
    await history().unfinishedAttempts()
    expect(lastPlan()).toContain("SEARCH history USING INDEX historyBySale")
  })

  test("the purge scans no table", async () => {
    await history().removeEntriesBefore("2025")
    expect(lastPlan()).toContain("COVERING INDEX historyByTime (createdAt<?)")
    expect(lastPlan()).not.toContain("SCAN")
  })

  test("the list of images in use reads only their index", async () => {
    await load("@/services/storage/named-images").imagesInHistory()
    expect(lastPlan()).toContain("COVERING INDEX historyByImage")
  })
})

test("a long purge lets another query in between its batches", async () => {
  for (let index = 0; index < 1100; index++)
    await history().putEntry(pastEntry(`${index}`, 1000))
  await history().putEntry(pastEntry("new", 0))

  const purge = history().removeEntriesBefore(pastEntry("", 0).createdAt)
  const meanwhile = await history().entriesPage("", undefined, 2000)
  await purge
  expect(meanwhile).toHaveLength(601)
  expect(phone.database.rows("SELECT id FROM history")).toEqual([{ id: "new" }])
})
