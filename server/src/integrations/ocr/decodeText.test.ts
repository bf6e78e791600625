import {decodeText} from './decodeText';

const ALPHABET = ['', ...'ADEILOSV'];

test.each([
  ['a wide crop', 'V_O_I__D____S_A_L__E'],
  ['a narrow crop', 'VO_ID__SA_LE'],
])('restores only the space between the words of %s', (_name, steps) => {
  const probabilities = [...steps].flatMap(step =>
    ALPHABET.map(character => Number(character === step.replace('_', ''))),
  );
  expect(decodeText(Float32Array.from(probabilities), ALPHABET).text).toBe(
    'VOID SALE',
  );
});
