import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

import { compileNativeStyles } from "@/tests/support/native-styles"

const { rules } = compileNativeStyles()

/** Every class written in a `className` of the phone's code. */
function classesInUse(): string[] {
  const source = ["app", "components", "providers"]
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) =>
        path.join(folder, file),
      ),
    )
    .filter((file) => /(?<!\.web|virtual-.*)\.tsx$/.test(file))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n")
  const chosen = (expression: string): string =>
    (expression.match(/(?<=[?:] ")[^"]*/g) ?? []).join(" ")
  const lists = [
    ...source.matchAll(/lassName=(?:"(.*?)"|\{`(.*?)`\}|\{(.*?)\})/g),
  ].map(
    ([, plain, template, expression]) =>
      plain ?? template?.replace(/\$\{.*?\}/g, chosen) ?? chosen(expression),
  )
  return [...new Set(lists.join(" ").split(/\s+/).filter(Boolean))]
}

test("every class in use has a style on Android", () => {
  const classes = classesInUse()
  expect(classes.length).toBeGreaterThan(50)
  expect(
    classes.filter((name) => !rules[name] || rules[name].warnings?.length),
  ).toEqual([])
})
