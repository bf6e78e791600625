/** Returns a regular expression source that matches any space-separated entry of `lists`. "_" stands for a space. */
export function joinAlternatives(...lists: string[]): string {
  return `(?:${lists.join(' ').replace(/ /g, '|').replace(/_/g, '\\x20')})`;
}

/** A template tag that compiles a case-insensitive regular expression from raw source. */
export function compilePattern(
  template: TemplateStringsArray,
  ...sources: string[]
): RegExp {
  return new RegExp(String.raw(template, ...sources), 'i');
}

export const PARENTHESES = String.raw`(?:\((?:[^()]|\([^()]{0,80}\)){0,200}\)|\[[^[\]]{0,80}\])`;
