// Bundles `probe` in memory and runs it. Loading its files one by one would take longer than most of its commands.
const { compileFunction } = require('node:vm');
const { build } = require('esbuild');

// As many flushes at once as the phone's cores make.
process.env.UV_THREADPOOL_SIZE = '32';

build({
  entryPoints: [require.resolve('./main.ts')],
  bundle: true,
  platform: 'node',
  format: 'iife',
  external: ['openpgp'],
  supported: { 'dynamic-import': false },
  write: false,
}).then(({ outputFiles }) => compileFunction(outputFiles[0].text, ['require'])(require));
