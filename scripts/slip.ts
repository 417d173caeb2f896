import { readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import { parseArgs } from "node:util"

import { describeParseError, parseCommand } from "@/lib/commands/parse"
import { layJob } from "@/lib/emulator/preview"
import { bytesOf } from "@/lib/escpos/segment"
import { Failure } from "@/lib/failure"
import { createTranslator } from "@/lib/locales/translator"
import { render } from "@/lib/message"
import { allCopies } from "@/lib/slip/job"
import { createJobBuilder } from "@/lib/slip/job-builder"
import { slipSource } from "@/lib/slip/slip-source"
import { languageOfJob, readJob, readJson } from "@/scripts/job-file"
import { loadNodeRasterizer } from "@/scripts/node-rasterizer"
import { paperPng } from "@/scripts/paper-png"
import { traceJob } from "@/scripts/trace"

const USAGE = `Usage: npm run -s slip -- JOB.json [--png FILE] [--trace]
       npm run -s slip -- --command 'VALUE'`

const translator = createTranslator()

// npm runs scripts in the project's folder, and says here where it was called.
const fromCaller = (file: string): string =>
  path.resolve(process.env.INIT_CWD ?? "", file)

function commandBytes(value: string): Uint8Array {
  const parsed = parseCommand(value)
  if (parsed.ok) return parsed.bytes
  throw new Error(render(describeParseError(parsed.error), translator.t))
}

async function jobOutput(
  file: string,
  png: string | undefined,
  trace: boolean,
): Promise<Uint8Array | string> {
  const json = await readJson(file)
  await translator.changeLanguage(languageOfJob(json))
  const { slip, setup } = readJob(json, path.dirname(file))

  const builder = createJobBuilder(await loadNodeRasterizer(), (image) =>
    readFile(image),
  )
  const job = await builder.build(slipSource(slip), setup)
  const bytes = bytesOf([...allCopies(job), ...job.afterJob])
  if (job.mayNotScan) console.error(translator.t("print.mayNotScan"))
  if (png)
    await writeFile(
      fromCaller(png),
      paperPng(layJob(bytes, setup), builder.lineDrawer),
    )
  if (!trace) return bytes

  const writes = await traceJob(job, setup.pace)
  return writes
    .map(
      ({ ms, bytes }) =>
        `{"ms": ${ms}, "hex": "${Buffer.from(bytes).toString("hex")}"}\n`,
    )
    .join("")
}

async function main(): Promise<Uint8Array | string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      command: { type: "string" },
      png: { type: "string" },
      trace: { type: "boolean", default: false },
    },
  })
  if (values.command !== undefined) return commandBytes(values.command)
  if (positionals.length !== 1) throw new Error(USAGE)
  return jobOutput(fromCaller(positionals[0]), values.png, values.trace)
}

main().then(
  (output) => process.stdout.write(output),
  (error: Error) => {
    console.error(
      error instanceof Failure
        ? translator.t(`failure.${error.code}`)
        : error.message,
    )
    process.exitCode = 1
  },
)
