const { default: createCacheKeyFunction } = require("@jest/create-cache-key-function");
const { transformSync, version } = require("esbuild");

// The plain Node projects need only their types stripped, which esbuild does much faster than Expo's Babel preset.
module.exports = {
  getCacheKey: createCacheKeyFunction([__filename], [version]),
  process(source, sourcePath) {
    return transformSync(source, {
      loader: sourcePath.endsWith("x") ? "tsx" : "ts",
      format: "cjs",
      jsx: "automatic",
      target: "node20",
      supported: { "dynamic-import": false },
      sourcefile: sourcePath,
      sourcemap: "both",
    });
  },
};
