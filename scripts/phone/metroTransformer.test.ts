import {codeFormatSchema} from '@cartpenny/domain';
import {toSVG} from 'bwip-js/node';
import esbuild from 'esbuild';
import {readFileSync} from 'node:fs';
import {compileFunction} from 'node:vm';
import * as barcodeOptions from '../../src/components/codes/barcodeOptions';
import {inlineBarcodeEncoders} from './metroTransformer';

const FILE_PATH =
  require.resolve('../../src/components/codes/renderBarcodeSvg');
const VALUES_BY_FORMAT = {
  ean13: ['3017620422003'],
  ean8: ['96385074'],
  upc_a: ['036000291452'],
  upc_e: ['04963406'],
  codabar: ['123456'],
  itf: ['123456'],
  databar: ['03017620422003'],
  databar_expanded: ['(01)03017620422003(10)A1'],
};

afterAll(() => esbuild.stop());

test('the phone bundle omits unused encoders and draws every format unchanged', async () => {
  const source = await inlineBarcodeEncoders(
    readFileSync(FILE_PATH, 'utf8'),
    FILE_PATH,
  );
  expect(source.includes('bwipp_ean13')).toBe(true);
  expect(source.includes('bwipp_maxicode')).toBe(false);

  const {code} = await esbuild.transform(source, {format: 'cjs'});
  const inlinedModule = {exports: {}};
  compileFunction(code, ['module', 'require'])(
    inlinedModule,
    specifier => ({'./barcodeOptions': barcodeOptions})[specifier],
  );
  for (const format of codeFormatSchema.exclude(['qr']).options) {
    for (const value of VALUES_BY_FORMAT[format] ?? ['LOT 42', 'Lot 42']) {
      expect(inlinedModule.exports.renderBarcodeSvg(value, format)).toBe(
        toSVG(barcodeOptions.createBarcodeOptions(value, format)),
      );
    }
  }
});
