const path = require('node:path');

const { transform } = require('sucrase');

const TRANSFORMS_BY_EXTENSION = {
  '.js': ['jsx'],
  '.ts': ['typescript'],
  '.tsx': ['jsx', 'typescript'],
};

/** A Jest transformer for code that needs no Babel plugin. */
module.exports = {
  process: (source, filePath) =>
    transform(source, {
      filePath,
      transforms: [...TRANSFORMS_BY_EXTENSION[path.extname(filePath)], 'imports', 'jest'],
      jsxRuntime: 'automatic',
      production: true,
    }),
};
