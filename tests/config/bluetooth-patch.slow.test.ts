import { spawnSync } from "node:child_process"
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { PATCH } from "@/tests/support/bluetooth-patch"

const read = (file) => readFileSync(file, "utf8")
const FILES = read(PATCH).match(/(?<=^\+\+\+ b\/).*/gm)

const folder = mkdtempSync(path.join(tmpdir(), "patch-"))
afterAll(() => rmSync(folder, { recursive: true }))

function run(program, args) {
  const { status, stderr } = spawnSync(program, args)
  return { status, stderr: String(stderr) }
}

/** Stops before names are looked up, which would need the Android SDK. */
const parse = (files) =>
  run("javac", [
    "-proc:none",
    "-XDshould-stop.ifError=PARSE",
    "-XDshould-stop.ifNoError=PARSE",
    "-d",
    folder,
    ...files,
  ])

test("javac parses the patched files, and would not with a brace missing", () => {
  expect(parse(FILES)).toEqual({ status: 0, stderr: "" })
  const broken = path.join(folder, path.basename(FILES[0]))
  writeFileSync(
    broken,
    read(FILES[0]).replace("invalidate() {", "invalidate()"),
  )
  expect(parse([broken]).status).toBe(1)
})
