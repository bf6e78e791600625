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

test('stops in the footer, and not at a total that more amounts follow', async () => {
  const page = createDetectedPage([
    '03/07/24 14:22',
    'ORDER TOTAL    3.00',
    'SALES TAX      0.21',
    'GRAND TOTAL    3.21',
    ...Array(20).fill('TAKE OUR SURVEY'),
  ]);
  const runTask = jest.fn(async (_name, _image, _angle, box) =>
    createReading(box.text),
  );
  const {boxes} = await readPage(runTask, page, FIRST_PASS, async () => true);
  expect(boxes.slice(-4).map(({text}) => text)).toEqual([
    '3.21',
    ...Array(3).fill('TAKE OUR SURVEY'),
  ]);
  expect(runTask.mock.calls.length).toBeLessThan(page.boxes.length);
});

test('reads a page of dense text without parsing it after every box', async () => {
  const page = createDetectedPage(Array(300).fill('DEPARTS 10:15'));
  const runTask = async (_name, _image, _angle, box) => createReading(box.text);
  const isComplete = jest.fn(async () => false);
  const {boxes} = await readPage(runTask, page, FIRST_PASS, isComplete);
  expect(boxes).toHaveLength(300);
  expect(isComplete.mock.calls.length).toBeLessThan(100);
});

test('reads a truncated date again with a margin that ends at the previous box', async () => {
  const page = createDetectedPage(['LANE 1  /14/25']);
  const runTask = async (_name, _image, _angle, box) =>
    createReading(box.text ?? '10/14/25');
  const {boxes} = await readPage(runTask, page, FIRST_PASS);
  expect(boxes[1]).toMatchObject({text: '10/14/25', left: boxes[0].right});
});
