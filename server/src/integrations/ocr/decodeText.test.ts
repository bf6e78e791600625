import {decodeText} from './decodeText';

const ALPHABET = ['', ...'014ADEILOSV'];

test.each([
  ['V_O_I__D____S_A_L__E', 'VOID SALE'],
  ['VO_ID__SA_LE', 'VOID SALE'],
  ['41_0__01_41', '4100141'],
  ['41_0___01_41', '410 0141'],
])('decodes the steps %j as %j', (steps, expectedText) => {
  const probabilities = [...steps].flatMap(step =>
    ALPHABET.map(character => Number(character === step.replace('_', ''))),
  );
  expect(decodeText(Float32Array.from(probabilities), ALPHABET).text).toBe(
    expectedText,
  );
});
