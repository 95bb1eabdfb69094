const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');

/**
 * babel-jest with one cache for all projects. Jest keeps a cache per project, so React Compiler
 * would otherwise compile the whole app for iOS and again, identically, for Android.
 */
function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);

  function getCacheKey(source, filePath, options) {
    return transformer.getCacheKey(source, filePath, { ...options, configString: '' });
  }

  function transformSource(source, filePath, options) {
    const cacheKey = getCacheKey(source, filePath, options);
    const cachePath = path.join(options.config.cacheDirectory, `babel-${cacheKey}.json`);
    if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));

    const output = transformer.process(source, filePath, options);
    // The rename is atomic, so another worker never reads a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    writeFileSync(temporaryPath, JSON.stringify(output));
    renameSync(temporaryPath, cachePath);
    return output;
  }

  return { canInstrument: true, getCacheKey, process: transformSource };
}

module.exports = { createTransformer };
