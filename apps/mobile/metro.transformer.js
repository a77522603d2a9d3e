// Metro has no tree shaking, and bundles the whole of every library that the app imports.
// Each file in src/treeShaken/ re-exports a part of a library, and esbuild reduces it to that part.
// Do not add a library with worklets or native components: their Babel plugins need its source.
const crypto = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const babelTransformer = require('@react-native/metro-babel-transformer');
const esbuild = require('esbuild');

const TREE_SHAKEN_DIRECTORY = path.join(__dirname, 'src/treeShaken');
// Each of these changes the output without changing a source file that Metro watches.
const CACHE_KEY_FILES = [
  __filename,
  path.join(__dirname, 'babel.config.js'),
  path.join(__dirname, '../../package-lock.json'),
];

async function bundleExports(filePath) {
  const { outputFiles } = await esbuild.build({
    entryPoints: [filePath],
    bundle: true,
    write: false,
    // In any other format, esbuild renames the require() calls that Metro must resolve.
    format: 'cjs',
    platform: 'neutral',
    mainFields: ['react-native', 'browser', 'module', 'main'],
    conditions: ['react-native', 'browser'],
    // These must remain single instances, shared with the rest of the bundle.
    external: ['react', 'react-native', 'promise'],
    // Sentry's documented tree shaking flags.
    define: { __SENTRY_DEBUG__: 'false', __SENTRY_TRACING__: 'false' },
    minifySyntax: true,
  });

  return outputFiles[0].text;
}

async function transform(file) {
  const filePath = path.resolve(file.options.projectRoot, file.filename);
  const isTreeShaken = path.dirname(filePath) === TREE_SHAKEN_DIRECTORY;

  return babelTransformer.transform(
    isTreeShaken ? { ...file, src: await bundleExports(filePath) } : file,
  );
}

function getCacheKey(options) {
  const hash = crypto.createHash('sha256').update(babelTransformer.getCacheKey(options));
  CACHE_KEY_FILES.forEach((filePath) => hash.update(fs.readFileSync(filePath)));

  return hash.digest('hex');
}

module.exports = { getCacheKey, transform };
