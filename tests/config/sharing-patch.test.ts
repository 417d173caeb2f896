import { spawnSync } from "node:child_process"

import { version } from "expo-sharing/package.json"

import { expo } from "@/package.json"

test("the patch that reads styled text, text files and captions is installed", () => {
  const patch = `patches/expo-sharing+${version}.patch`
  const { status } = spawnSync("git", ["apply", "--reverse", "--check", patch])
  expect(status).toBe(0)
})

test("Android builds the patched source, and not the library's own binary", () => {
  expect(expo.autolinking.android.buildFromSource).toContain("expo-sharing")
})
