import { spawnSync } from "node:child_process"
import { readFileSync } from "node:fs"

import { PATCH } from "@/tests/support/bluetooth-patch"

test("every line of the patch is in the installed library", () => {
  const { status, stderr } = spawnSync("git", [
    "apply",
    "--reverse",
    "--check",
    PATCH,
  ])
  expect([status, String(stderr)]).toEqual([0, ""])
})

test("the method that it overrides is one that React Native has", () => {
  const base = readFileSync(
    "node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/bridge/BaseJavaModule.java",
    "utf8",
  )
  expect(base).toContain("public void invalidate()")
})
