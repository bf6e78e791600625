import {FIRST_PASS} from './readingPasses';
import {readPage} from './readPage';
import {createPage} from './testing/createPage';

function createDetectedPage(rows) {
  return {
    image: {width: 600, height: 900},
    area: {textAngle: 0},
    boxes: createPage(rows).boxes,
  };
}

function createReading(text) {
  return {text, confidence: 0.99, meanProbability: 0.99, alternatives: []};
}

test('reads the footer with narrow crops, except for its fields', async () => {
  const page = createDetectedPage([
    'SKIM MILK  3.00',
    'TOTAL    3.00',
    'CASH     3.00',
    ...Array(5).fill('THANK YOU'),
    'TAKE OUR SURVEY',
    '03/07/24 14:22',
    'TRANS 5521',
    'SALE SUSPENDED',
  ]);
  const runTask = async (_name, _image, _angle, box, crop) =>
    createReading(
      FIRST_PASS.crops.includes(crop) ? box.text : box.text.toLowerCase(),
    );
  const texts = (await readPage(runTask, page, FIRST_PASS)).boxes.map(
    ({text}) => text,
  );
  expect(texts.slice(0, 3)).toEqual(['SKIM MILK', '3.00', 'TOTAL']);
  expect(texts.slice(-4)).toEqual([
    'take our survey',
    '03/07/24 14:22',
    'TRANS 5521',
    'SALE SUSPENDED',
  ]);
});

test('reads a truncated date again with a margin that ends at the previous box', async () => {
  const page = createDetectedPage(['LANE 1  /14/25']);
  const runTask = async (_name, _image, _angle, box) =>
    createReading(box.text ?? '10/14/25');
  const {boxes} = await readPage(runTask, page, FIRST_PASS);
  expect(boxes[1]).toMatchObject({text: '10/14/25', left: boxes[0].right});
});

test.each([
  ['a separator', ['****X***X***'], 0.6, 1],
  ['a blank box', ['', ''], 0, 2],
  ['a word that two crops agree on', ['PEARS', 'PEARS'], 0.7, 2],
  ['a word that two crops disagree on', ['FEARS', 'PEARS'], 0.7, 3],
  ['an amount', ['5.29', '5.29'], 0.7, 3],
])(
  'reads %s (%j at probability %d) in %i crops',
  async (_name, texts, probability, expectedCount) => {
    let cropCount = 0;
    const runTask = async () => ({
      ...createReading(texts[cropCount++] ?? ''),
      confidence: probability,
      meanProbability: probability,
    });
    await readPage(runTask, createDetectedPage(['BOX']), FIRST_PASS);
    expect(cropCount).toBe(expectedCount);
  },
);
