const {transformSync} = require('esbuild');

// The React Native Babel preset lowers async functions to generators, which makes long
// simulations several times slower. Tests that render nothing need only CommonJS conversion.
module.exports = {
  process: (source, sourcePath) =>
    transformSync(source, {
      format: 'cjs',
      target: 'node20',
      sourcemap: 'inline',
      sourcefile: sourcePath,
    }),
};
