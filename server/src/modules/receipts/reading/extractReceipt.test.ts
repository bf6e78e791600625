import {printAmountRow as printRow} from '../../../../../dev/receipts/formats/receiptFormat';
import {getCenterY} from '../../../integrations/ocr/textBox';
import {parseReceipt} from '../grammar/parseReceipt';
import {extractReceipt} from './extractReceipt';
import {createPage} from './testing/createPage';

const {boxes} = createPage([
  '03/07/24 14:22',
  printRow('RYE BREAD', 259),
  printRow('SKIM MILK', 300),
  printRow('PLUM JELLY', 415),
  printRow('SEA SALT', 126),
  printRow('TOTAL', 1100),
]);
const expected = {
  isReconciled: true,
  lines: ['RYE BREAD', 'SKIM MILK', 'PLUM JELLY', 'SEA SALT'].map(
    description => ({description}),
  ),
};

/** Simulates models that read `boxes` only upright. `isDetected` receives a box and the detection scale. */
function extractWithFakeModels({
  isDetected = () => true,
  overviewAngle = 0,
  extraBoxes = [],
  onOverview = () => {},
}) {
  const tasks = {
    decodeImage: () => ({
      pixels: new Uint8Array(600 * 240).map((_, index) => index % 251),
      width: 600,
      height: 240,
    }),
    detectAxes: (_image, viewAngle) => {
      onOverview(viewAngle);
      return [];
    },
    findTextArea: () => ({
      left: 0,
      top: 0,
      right: 600,
      bottom: 240,
      textAngle: overviewAngle,
      textThickness: 16,
    }),
    detectBoxes: (_image, _area, scale) =>
      [...boxes, ...extraBoxes].filter(box => isDetected(box, scale)),
    recognizeBox: (_image, textAngle, crop) => {
      const box = boxes.find(
        other =>
          textAngle === 0 &&
          other.left >= crop.left &&
          other.right <= crop.right &&
          Math.abs(getCenterY(other) - getCenterY(crop)) < 6,
      );
      const confidence = box ? 0.99 : 0;
      return {
        text: box?.text ?? '',
        confidence,
        meanProbability: confidence,
        alternatives: [],
      };
    },
    parseReceipt,
  };
  return extractReceipt(
    async (name, ...taskArguments) => tasks[name](...taskArguments),
    [new Uint8Array()],
    [],
  );
}

test('tries the other orientations of a receipt that was judged sideways', async () => {
  expect(
    await extractWithFakeModels({overviewAngle: Math.PI / 2}),
  ).toMatchObject({...expected, imageRotationDegrees: [0]});
});

test('needs no side view of an upright receipt with an illegible barcode', async () => {
  const viewAngles = new Set();
  expect(
    await extractWithFakeModels({
      extraBoxes: [{left: 300, right: 468, height: 28, centerYs: [5, 5]}],
      onOverview: viewAngle => viewAngles.add(viewAngle),
    }),
  ).toMatchObject(expected);
  expect([...viewAngles]).toEqual([0]);
});

test('reads prices that detection misses at every scale', async () => {
  expect(
    await extractWithFakeModels({
      isDetected: ({text}) => !['3.00', '4.15'].includes(text),
    }),
  ).toMatchObject(expected);
});

test('combines rows that were each detected at a different scale', async () => {
  expect(
    await extractWithFakeModels({
      isDetected: ({text}, scale) =>
        text !== (scale > 0.5 ? 'SKIM MILK' : 'SEA SALT'),
    }),
  ).toMatchObject(expected);
});
