import { spawnSync } from "node:child_process"
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

const ROOT = path.resolve(__dirname, "../..")
const LIBRARY = "react-native-bluetooth-classic"

const read = (file) => readFileSync(path.resolve(ROOT, file), "utf8")
const { version } = JSON.parse(read(`node_modules/${LIBRARY}/package.json`))
const PATCH = path.join(ROOT, `patches/${LIBRARY}+${version}.patch`)
const FILES = read(PATCH).match(/(?<=^\+\+\+ b\/).*/gm)

const folder = mkdtempSync(path.join(tmpdir(), "patch-"))
afterAll(() => rmSync(folder, { recursive: true }))

function run(program, args) {
  const { status, stderr } = spawnSync(program, args, { cwd: ROOT })
  return { status, stderr: String(stderr) }
}

/** Stops before names are looked up, which would need the Android SDK. */
const parse = (files) =>
  run("javac", [
    "-proc:none",
    "-XDshould-stop.ifError=PARSE",
    "-XDshould-stop.ifNoError=PARSE",
    ...["-d", folder, ...files],
  ])

test("every line of the patch is in the installed library", () => {
  expect(run("git", ["apply", "--reverse", "--check", PATCH])).toEqual({
    status: 0,
    stderr: "",
  })
})

test("javac parses the patched files, and would not with a brace missing", () => {
  expect(parse(FILES)).toEqual({ status: 0, stderr: "" })
  const broken = path.join(folder, path.basename(FILES[0]))
  writeFileSync(
    broken,
    read(FILES[0]).replace("invalidate() {", "invalidate()"),
  )
  expect(parse([broken]).status).toBe(1)
})

test("the method that it overrides is one that React Native has", () => {
  const base = read(
    "node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/bridge/BaseJavaModule.java",
  )
  expect(base).toContain("public void invalidate()")
})
