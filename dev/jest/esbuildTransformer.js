const path = require('node:path');

const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const { transformSync, version } = require('esbuild');

// React Native packages ship JSX in .js files.
const LOADER_BY_EXTENSION = { '.js': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

const getFileCacheKey = createCacheKeyFunction([__filename], [version]);

/** A Jest transformer. Unlike babel-jest, it neither parses Flow nor hoists `jest.mock`. */
module.exports = {
  getCacheKey: (source, filePath, options) =>
    getFileCacheKey(source + options.configString, filePath, options),
  process: (source, filePath, { transformerConfig }) =>
    transformSync(source, {
      // In an .mjs file, esbuild would bind a default import to the whole `module.exports`.
      sourcefile: filePath.replace(/\.mjs$/, '.js'),
      loader: LOADER_BY_EXTENSION[path.extname(filePath)],
      format: 'cjs',
      jsx: 'automatic',
      target: 'node20',
      supported: { 'dynamic-import': false },
      ...transformerConfig,
    }),
};
