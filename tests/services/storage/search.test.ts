import { killApp, load, phone } from "@/tests/support/phone"

const TITLES = ["Ice cream", "White apple", "Wi-Fi", "طلب ١٢٣", "ラーメン"]

const FINDS = [
  ["icecream", ["Ice cream"]],
  ["wifi", ["Wi-Fi"]],
  ["123", ["طلب ١٢٣"]],
  ["らーめん", ["ラーメン"]],
  ["tea", []],
]

async function found(search) {
  const { savedTextsPage } = load("@/services/storage/saved-texts")
  return (await savedTextsPage(search, undefined, 30)).map(({ title }) => title)
}

test.each(FINDS)("a search for %s finds %j", async (search, titles) => {
  for (const title of TITLES)
    await load("@/store/saved-texts").saveText(title, "Thanks")
  expect(await found(search)).toEqual(titles)
})

test("texts saved in format 2 are found in the same ways", async () => {
  const { migrate, MIGRATIONS } = load("@/services/storage/migrate")
  const database = await load("expo-sqlite").openDatabaseAsync("quickslip.db")
  await migrate(database, MIGRATIONS.slice(0, 4))
  for (const title of TITLES)
    phone.database.rows(
      "INSERT INTO savedTexts VALUES (?1, ?1, 'Thanks', lower(?1), '2025', '2025')",
      title,
    )
  killApp()
  for (const [search, titles] of FINDS)
    expect(await found(search)).toEqual(titles)
})
