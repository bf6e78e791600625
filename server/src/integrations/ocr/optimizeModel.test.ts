import {execFileSync} from 'node:child_process';
import {deserialize, serialize} from 'node:v8';
import fc from 'fast-check';
import sharp from 'sharp';
import {renderPaper} from '../../../../dev/receipts/renderPaper';
import {adaptRecognitionModel} from './adaptRecognitionModel';
import {decodeText} from './decodeText';
import {
  getDefaultModelDirectory,
  readAsciiClasses,
  readModelFile,
} from './models';
import {rewriteModel} from './onnxGraph';
import {optimizeModel} from './optimizeModel';

/** The outputs are probabilities, and folding changes their float32 rounding. */
const MAX_DIFFERENCE = 0.001;

const INFERENCE_SCRIPT = `
  const {InferenceSession, Tensor} = require('onnxruntime-node');
  const {modelBytes, inputs} = v8.deserialize(fs.readFileSync(0));
  InferenceSession.create(modelBytes, {intraOpNumThreads: 1, logSeverityLevel: 3}).then(async session => {
    const outputs = [];
    for (const {values, dimensions} of inputs) {
      const result = await session.run({[session.inputNames[0]]: new Tensor(values, dimensions)});
      const {data, dims} = result[session.outputNames[0]];
      outputs.push({values: data, dimensions: dims});
    }
    process.stdout.write(v8.serialize(outputs));
  });
`;

/** Uses a child process, because native code sees neither Jest's Float32Array nor its process.env. */
function runModel(modelBytes, inputs) {
  return deserialize(
    execFileSync(process.execPath, ['--eval', INFERENCE_SCRIPT], {
      cwd: __dirname,
      env: {...process.env, ORT_DISABLE_TELEMETRY: '1'},
      input: serialize({modelBytes, inputs}),
      maxBuffer: Infinity,
    }),
  );
}

function countNodes(modelBytes) {
  let nodeCount = 0;
  rewriteModel(modelBytes, ({nodes}) => {
    nodeCount = nodes.filter(node => node.operator !== 'Constant').length;
  });
  return nodeCount;
}

function createInput(pixels, width) {
  return {
    values: Float32Array.from(pixels, pixel => pixel / 127.5 - 1),
    dimensions: [1, 3, pixels.length / 3 / width, width],
  };
}

async function createPrintInput(rows, width, height) {
  const paper = await renderPaper(rows);
  const pixels = await sharp(paper.pixels, {
    raw: {width: paper.width, height: paper.height, channels: 1},
  })
    .trim()
    .resize(width, height, {fit: 'contain', background: 'white'})
    .extractChannel(0)
    .raw()
    .toBuffer();
  return createInput(Buffer.concat([pixels, pixels, pixels]), width);
}

function createRandomInput(width, height) {
  const length = 3 * width * height;
  const [pixels] = fc.sample(
    fc.noBias(fc.uint8Array({minLength: length, maxLength: length})),
    {seed: 1, numRuns: 1},
  );
  return createInput(pixels, width);
}

test.each([
  ['detection', /det.*\.onnx$/, ['HARVEST LANE', 'MILK 3.49', 'TAX 0.28'], 96],
  ['recognition', /rec.*\.onnx$/, ['GRK YOGURT 32OZ   5.49 F'], 48],
])(
  'the optimized %s model gives the original output on print and on noise',
  async (_modelName, namePattern, rows, height) => {
    const originalBytes = await readModelFile(
      getDefaultModelDirectory(),
      namePattern,
    );
    const optimizedBytes = Buffer.from(optimizeModel(originalBytes));
    const inputs = [
      await createPrintInput(rows, 480, height),
      createRandomInput(96, height),
    ];

    const expectedOutputs = runModel(originalBytes, inputs);
    const outputs = runModel(optimizedBytes, inputs);

    expect(countNodes(optimizedBytes)).toBeLessThan(countNodes(originalBytes));
    expect(expectedOutputs[0].values.some(value => value > 0.9)).toBe(true);
    expectedOutputs.forEach((expected, inputIndex) => {
      const {values, dimensions} = outputs[inputIndex];
      const maxDifference = values.reduce(
        (maximum, value, index) =>
          Math.max(maximum, Math.abs(value - expected.values[index])),
        0,
      );
      expect(dimensions).toEqual(expected.dimensions);
      expect(maxDifference).toBeLessThan(MAX_DIFFERENCE);
    });
  },
);

test('the adapted recognition model reads print at each input height', async () => {
  const modelDirectory = getDefaultModelDirectory();
  const classes = await readAsciiClasses(modelDirectory);
  const modelBytes = adaptRecognitionModel(
    await readModelFile(modelDirectory, /rec.*\.onnx$/),
    classes.map(entry => entry.classIndex),
  );
  const inputs = await Promise.all(
    [32, 40, 48].map(height =>
      createPrintInput(['BREAD 5.49'], 8 * height, height),
    ),
  );

  const texts = runModel(Buffer.from(optimizeModel(modelBytes)), inputs).map(
    ({values}) =>
      decodeText(
        values,
        classes.map(entry => entry.character),
      ).text,
  );

  expect(texts).toEqual(Array(3).fill('BREAD 5.49'));
});
