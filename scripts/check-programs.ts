import { spawnSync } from "node:child_process"

/** Each program that the slow tests run, and the Debian package that has it. */
const PACKAGES: Record<string, string> = {
  tesseract: "tesseract-ocr",
  zbarimg: "zbar-tools",
  javac: "default-jdk-headless",
  python3: "python3",
}

const missing = Object.keys(PACKAGES).filter(
  (program) => spawnSync(program, ["--version"]).error,
)
if (missing.length > 0) {
  const packages = missing.map((program) => PACKAGES[program]).join(" ")
  console.error(`Not on the PATH: ${missing.join(", ")}`)
  console.error(`On Debian or Ubuntu: sudo apt-get install ${packages}`)
  process.exitCode = 1
}
