const upstreamTransformer = require('@react-native/metro-babel-transformer');
const esbuild = require('esbuild');
const path = require('node:path');
const {dependencies} = require('../../package.json');

const BARCODE_IMPORT_PATTERN = /^import \{[^}]*\} from 'bwip-js\/generic'/m;

/**
 * Returns `source` with the bwip-js encoders that it imports inlined. The library relies on
 * tree shaking, which Metro lacks; its unused encoders would add 1.5 MB of bytecode.
 */
async function inlineBarcodeEncoders(source, filePath) {
  const {outputFiles} = await esbuild.build({
    stdin: {contents: source, loader: 'ts', resolveDir: path.dirname(filePath)},
    bundle: true,
    format: 'esm',
    write: false,
    plugins: [
      {
        name: 'leave-other-imports-to-metro',
        setup: build =>
          build.onResolve({filter: /./}, ({importer, path: specifier}) =>
            importer === '<stdin>' && !specifier.startsWith('bwip-js')
              ? {external: true}
              : undefined,
          ),
      },
    ],
  });
  return outputFiles[0].text;
}

module.exports = {
  inlineBarcodeEncoders,

  getCacheKey: (...parameters) =>
    upstreamTransformer.getCacheKey(...parameters) + dependencies['bwip-js'],

  async transform(input) {
    const {src, filename, options} = input;
    return upstreamTransformer.transform({
      ...input,
      src: BARCODE_IMPORT_PATTERN.test(src)
        ? await inlineBarcodeEncoders(
            src,
            path.resolve(options.projectRoot, filename),
          )
        : src,
    });
  },
};
