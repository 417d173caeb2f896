const { TestEnvironment } = require("jest-environment-node")

let engines

// WebAssembly is loaded outside the sandbox, where Expo has replaced the
// TextDecoder that it needs, and only once for all of a worker's test files.
function loadEngines() {
  return (engines ??= Promise.all([
    require("canvaskit-wasm/bin/full/canvaskit")(),
    require("sql.js")(),
  ]).then(([canvasKit, sqlJs]) => ({ canvasKit, sqlJs })))
}

module.exports = class AndroidEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"]

  async setup() {
    await super.setup()
    this.global.loadEngines = loadEngines
  }
}
