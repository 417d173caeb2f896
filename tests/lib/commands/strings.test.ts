import { readdirSync, readFileSync } from "fs"
import path from "path"
import en from "@/lib/locales/en.json"

const source = ["escpos", "emulator", "commands"]
  .map((folder) => path.join(__dirname, "../../../lib", folder))
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => file.endsWith(".ts"))
      .map((file) => readFileSync(path.join(folder, file), "utf8")),
  )
  .join("\n")

const namesIn = (strings, prefix = "") =>
  Object.entries(strings).flatMap(([name, value]) =>
    typeof value === "string"
      ? prefix + name.replace(/_(one|other)$/, "")
      : namesIn(value, `${prefix}${name}.`),
  )

test("messages are named by literals only", () => {
  expect(source.match(/\bsay\((?!\s*"[\w.]+"\s*[,)]).*/g)).toBeNull()
})

test("every message has a string, and every string a message", () => {
  const used = [...source.matchAll(/\bsay\(\s*"([\w.]+)"/g)].map(
    ([, name]) => name,
  )
  expect(new Set(used)).toEqual(new Set(namesIn(en.escpos)))
})
