import { readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import { parseArgs } from "node:util"

import { describeParseError, parseCommand } from "@/lib/commands/parse"
import { layJob } from "@/lib/emulator/preview"
import { bytesOf } from "@/lib/escpos/segment"
import { Failure } from "@/lib/failure"
import { createTranslator } from "@/lib/locales/translator"
import { render } from "@/lib/message"
import { checkPngPixels } from "@/lib/raster/png-checksums"
import type { Pace } from "@/lib/settings"
import { allSlips, type Job } from "@/lib/slip/job"
import { createJobBuilder } from "@/lib/slip/job-builder"
import { slipSource } from "@/lib/slip/slip-source"
import { billJson } from "@/scripts/bill-json"
import { languageOfJob, readJob, readJson } from "@/scripts/job-file"
import { loadNodeRasterizer } from "@/scripts/node-rasterizer"
import { paperPng } from "@/scripts/paper-png"
import { reviewJson } from "@/scripts/review"
import { sendToSerialPort } from "@/scripts/serial-job"
import { traceJob } from "@/scripts/trace"

const USAGE = `Usage: npm run -s slip -- JOB.json [--png FILE] [--trace | --to PORT]
       npm run -s slip -- --bill JOB.json...
       npm run -s slip -- --command 'VALUE'
       npm run -s slip -- --review 'VALUE'`

const translator = createTranslator()

// npm runs scripts in the project's folder, and says here where it was called.
const fromCaller = (file: string): string =>
  path.resolve(process.env.INIT_CWD ?? "", file)

function commandBytes(value: string): Uint8Array {
  const parsed = parseCommand(value)
  if (parsed.ok) return parsed.bytes
  throw new Error(render(describeParseError(parsed.error), translator.t))
}

async function readImage(image: string): Promise<Uint8Array> {
  const file = await readFile(image)
  await checkPngPixels(file)
  return file
}

async function buildJob(
  file: string,
  png: string | undefined,
): Promise<{ job: Job; pace: Pace; bytes: Uint8Array }> {
  const json = await readJson(file)
  await translator.changeLanguage(languageOfJob(json))
  const { order, setup } = readJob(json, path.dirname(file))

  const builder = createJobBuilder(await loadNodeRasterizer(), readImage)
  const job = await builder.build(slipSource(order), setup)
  const bytes = bytesOf([...allSlips(job), ...job.afterJob])
  if (job.mayNotScan()) console.error(translator.t("print.mayNotScan"))
  if (png)
    await writeFile(
      fromCaller(png),
      paperPng(layJob(bytes, setup), builder.lineDrawer),
    )
  return { job, pace: setup.pace, bytes }
}

async function traceLines(job: Job, pace: Pace): Promise<string> {
  const writes = await traceJob(job, pace)
  return writes
    .map(
      ({ ms, bytes }) =>
        `{"ms": ${ms}, "hex": "${Buffer.from(bytes).toString("hex")}"}\n`,
    )
    .join("")
}

async function billLines(files: string[]): Promise<string> {
  let lines = ""
  for (const file of files) lines += await billJson(fromCaller(file))
  return lines
}

async function main(): Promise<Uint8Array | string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      bill: { type: "boolean", default: false },
      command: { type: "string" },
      review: { type: "string" },
      png: { type: "string" },
      to: { type: "string" },
      trace: { type: "boolean", default: false },
    },
  })
  if (values.command !== undefined) return commandBytes(values.command)
  if (values.review !== undefined) return reviewJson(values.review)
  if (values.bill && positionals.length > 0) return billLines(positionals)
  const { png, to, trace } = values
  if (positionals.length !== 1 || to === "" || (to && trace))
    throw new Error(USAGE)
  const build = (): ReturnType<typeof buildJob> =>
    buildJob(fromCaller(positionals[0]), png)
  if (to) return sendToSerialPort(to, build).then(() => "")
  const { job, pace, bytes } = await build()
  return trace ? traceLines(job, pace) : bytes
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
