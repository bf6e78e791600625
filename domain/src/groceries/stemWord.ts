/** Maps the singular and the plural of a lower-case word to one value, which need not be a word. */
export function stemWord(word: string): string {
  if (word.length < 3) {
    return word;
  }
  let stem = word;
  if (stem.endsWith('ves')) {
    stem = stem.replace(/(lea|loa|hal)ves$/, '$1f').replace(/knives$/, 'knife');
  }
  if (/[^s]s$/.test(stem)) {
    stem = stem.slice(0, -1);
  }
  if (/(?:[iox]|ch|sh|ss)e$/.test(stem)) {
    stem = stem.slice(0, -1);
  }
  return stem.includes('y') ? stem.replace(/y/g, 'i') : stem;
}
