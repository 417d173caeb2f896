import { failIf, type Faults } from "@/tests/support/faults"

const SQLITE_ERROR = "ERR_INTERNAL_SQLITE_ERROR"

/** expo-sqlite's native module, over a real SQLite that outlives the app. */
export function createFakeSqlite(sqlJs, faults: Faults) {
  let file = new sqlJs.Database()
  const unfinalized = new Set()
  const log: { sql: string; values: unknown[] }[] = []

  function guard(sql: string): void {
    if (/^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER)/i.test(sql))
      failIf(faults, "database.write", SQLITE_ERROR)
  }

  class NativeStatement {
    sql
    statement

    async runAsync(_database, params) {
      guard(this.sql)
      const values = Object.values(params)
      log.push({ sql: this.sql, values })
      this.statement.bind(values)
      return {
        firstRowValues: this.statement.step() ? this.statement.get() : [],
        changes: file.getRowsModified(),
        lastInsertRowId: 0,
      }
    }
    async getAllAsync() {
      const rows = []
      while (this.statement.step()) rows.push(this.statement.get())
      return rows
    }
    async stepAsync() {
      return this.statement.step() ? this.statement.get() : null
    }
    async getColumnNamesAsync() {
      return this.statement.getColumnNames()
    }
    async finalizeAsync() {
      this.statement.free()
      unfinalized.delete(this)
    }
  }

  class NativeDatabase {
    async initAsync() {
      failIf(faults, "database.open", "ERR_OPEN_DATABASE")
    }
    async execAsync(sql) {
      guard(sql)
      file.exec(sql)
    }
    async prepareAsync(target, sql) {
      Object.assign(target, { sql, statement: file.prepare(sql) })
      unfinalized.add(target)
    }
  }

  return {
    module: {
      NativeDatabase,
      NativeStatement,
      defaultDatabaseDirectory: "/data/user/0/app.quickslip/files/SQLite",
      ensureDatabasePathExistsAsync: async () => {},
    },
    /** Every prepared statement that the app has run. */
    log,
    openStatements: () => unfinalized.size,
    /** Runs SQL behind the app's back. */
    rows(sql: string, ...values: unknown[]) {
      const statement = file.prepare(sql, values)
      const rows = []
      while (statement.step()) rows.push({ ...statement.getAsObject() })
      statement.free()
      return rows
    },
    /** Puts a database file in place, before the app starts. */
    install(bytes: Uint8Array) {
      file.close()
      file = new sqlJs.Database(bytes)
    },
    close: () => file.close(),
  }
}
