/** Matches the escapes of one UTF-8 character. */
const PERCENT_SEQUENCE_PATTERN =
  /%[0-7][\da-f]|%[cd][\da-f]%[89ab][\da-f]|%e[\da-f](?:%[89ab][\da-f]){2}|%f[0-4](?:%[89ab][\da-f]){3}/gi;
const QUOTED_PRINTABLE_SEQUENCE_PATTERN = new RegExp(
  PERCENT_SEQUENCE_PATTERN.source.replace(/%/g, '='),
  'gi',
);

function decodeUtf8Sequence(sequence: string): string {
  try {
    return decodeURIComponent(sequence.replace(/[=]/g, '%'));
  } catch {
    // An overlong form or a surrogate.
    return sequence;
  }
}

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n/g, '\n');
}

/** Decodes once, as UTF-8. `+` and invalid escapes stay literal. */
export function decodePercentEscapes(text: string): string {
  return normalizeLineBreaks(
    text.replace(PERCENT_SEQUENCE_PATTERN, decodeUtf8Sequence),
  );
}

/** Decodes as ISO-8859-1 if `charset` names it, otherwise as UTF-8. */
export function decodeQuotedPrintable(
  text: string,
  charset: string | undefined,
): string {
  return normalizeLineBreaks(
    charset?.toUpperCase() === 'ISO-8859-1'
      ? text.replace(/[=]([\da-f]{2})/gi, (_match, hexDigits: string) =>
          String.fromCharCode(parseInt(hexDigits, 16)),
        )
      : text.replace(QUOTED_PRINTABLE_SEQUENCE_PATTERN, decodeUtf8Sequence),
  );
}

/** Splits at each `separator` that no backslash escapes. The parts keep their escapes. */
export function splitUnescaped(text: string, separator: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  for (let index = 0; index < text.length; index++) {
    if (text[index] === '\\') {
      index++;
    } else if (text[index] === separator) {
      parts.push(text.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  parts.push(text.slice(startIndex));
  return parts;
}

/** Splits at the first match of a one-character pattern. Without a match the second part is empty. */
export function splitOnce(
  text: string,
  separatorPattern: RegExp,
): [string, string] {
  const index = text.search(separatorPattern);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}
