import { setImmediate as turn } from "node:timers/promises"

import { createQueue, savingLatest } from "@/lib/queue"

test("tasks run one at a time, in order, and past one that fails", async () => {
  const enqueue = createQueue()
  const log = []
  const task = (name) => async () => {
    log.push(`start ${name}`)
    await turn()
    log.push(`end ${name}`)
    if (name === "a") throw new Error(name)
    return name
  }
  expect(
    await Promise.allSettled([enqueue(task("a")), enqueue(task("b"))]),
  ).toEqual([
    { status: "rejected", reason: new Error("a") },
    { status: "fulfilled", value: "b" },
  ])
  expect(log).toEqual(["start a", "end a", "start b", "end b"])
})

describe("saving the latest", () => {
  function slowStore() {
    const saves = []
    const save = savingLatest(
      (value) =>
        new Promise((resolve, reject) =>
          saves.push({ value, resolve, reject }),
        ),
    )
    return { saves, save }
  }

  test("a value that is replaced while it waits is skipped", async () => {
    const { saves, save } = slowStore()
    const done = [save(1)]
    await turn()
    done.push(save(2), save(3))
    await turn()
    expect(saves).toHaveLength(1)

    saves[0].resolve()
    await turn()
    saves[1].resolve()
    await Promise.all(done)
    expect(saves.map(({ value }) => value)).toEqual([1, 3])
  })

  test("a failed save is reported to its caller, and the next goes ahead", async () => {
    const { saves, save } = slowStore()
    const first = save(1)
    await turn()
    const second = save(2)
    saves[0].reject(new Error("full"))
    await expect(first).rejects.toThrow("full")
    await turn()
    saves[1].resolve()
    await second
    expect(saves[1].value).toBe(2)
  })
})
