import { bytesOf } from "@/lib/escpos/segment"
import { latin, print } from "@/tests/support/slips"

const before = (value) => ({ attachment: "beforeCopy", value })
const DRAWER = { attachment: "afterJob", value: "1B 70 00 19 FA" }
const BODY = "\x1ba\x00\x1d!\x00Hi\n\x1d!\x00"

test("commands before a copy follow its initialising, in their order", async () => {
  const commands = [
    before("1B 33 28"),
    { attachment: "none", value: "07" },
    before("\\x1B\\x47\\x01"),
  ]
  const { bytes } = await print("Hi", { copies: 2 }, commands)
  expect(latin(bytes)).toBe(`\x1b@\x1bt\x00\x1b3\x28\x1bG\x01${BODY}`.repeat(2))
})

test("a command after the job is in no copy", async () => {
  const { job, bytes } = await print("Hi", { copies: 2 }, [DRAWER])
  expect(latin(bytes)).toBe(`\x1b@\x1bt\x00${BODY}`.repeat(2))
  expect(latin(bytesOf(job.afterJob))).toBe("\x1bp\x00\x19\xfa")
})

test("the code page is selected again after an attached ESC @", async () => {
  const { bytes, paper } = await print("ação", { codePage: 850 }, [
    before("1B 40"),
  ])
  expect(latin(bytes).slice(0, 14)).toBe("\x1b@\x1c.\x1bt\x02".repeat(2))
  expect(paper.lines).toEqual(["ação"])
})

test("copies that are alike share their bytes", async () => {
  const { job } = await print("₹450", { copies: 10 }, [before("1B 33 28")])
  const first = [...job.copy(0)]
  expect(
    [...job.copy(9)].filter((segment) => !first.includes(segment)),
  ).toEqual([])
})
