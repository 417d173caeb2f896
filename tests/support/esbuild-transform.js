const path = require("node:path")

const { transformSync } = require("esbuild")

// Many times as quick as Babel, for code that needs none of its plugins.
module.exports = {
  process(source, sourcefile) {
    const { code, map } = transformSync(source, {
      sourcefile,
      loader: path.extname(sourcefile).slice(1),
      jsx: "automatic",
      format: "cjs",
      sourcemap: true,
      supported: { "dynamic-import": false },
    })
    return { code, map }
  },
}
