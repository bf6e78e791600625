export interface Span {
  text: string;
  isStruck: boolean;
}

/** The structure of a document that has no positions of its own. */
export type Block =
  | {kind: 'paragraph'; spans: Span[]}
  | {kind: 'stack' | 'row'; children: Block[]};

const AMOUNT_PATTERN = /\d\.\d\d(?!\d)/g;
const MAX_PRICE_TEXT_LENGTH = 40;
/** A plain-text e-mail's quotation marks, image names and link targets. */
const MAIL_MARKUP_PATTERN =
  /^[> ]*>|\[image: ?[^\]]{0,300}\]|[<(] ?https?:\S{1,4000} ?[>)]/g;

export function getBlockText(block: Block): string {
  return block.kind === 'paragraph'
    ? block.spans
        .map(span => span.text)
        .join('')
        .replace(/\s+/g, ' ')
        .trim()
    : block.children.map(getBlockText).join(' ');
}

export function countAmounts(text: string): number {
  return text.match(AMOUNT_PATTERN)?.length ?? 0;
}

/** Tests for amounts with no more than a quantity, unit or tax flag. */
export function isPriceBlock(block: Block): boolean {
  const text = getBlockText(block);
  return (
    text.length <= MAX_PRICE_TEXT_LENGTH &&
    countAmounts(text) > 0 &&
    !/[a-z]{3}|[•/@×]|\dx| x |(?:oz|lb|kg|ea)\W*$/i.test(text)
  );
}

/** Returns no block for no children, and a single child itself. */
export function groupBlocks(kind: 'stack' | 'row', children: Block[]): Block[] {
  return children.length > 1 ? [{kind, children}] : children;
}

/** Returns no block if `spans` show nothing. */
export function createParagraph(spans: Span[]): Block[] {
  const visibleSpans = spans.map(span => ({
    ...span,
    text: span.text
      .replace(/[\s\ufffd]+/g, ' ')
      .replace(
        /[\p{C}\p{Default_Ignorable_Code_Point}\u{10000}-\u{10ffff}]/gu,
        '',
      ),
  }));
  return visibleSpans.some(span => span.text.trim())
    ? [{kind: 'paragraph', spans: visibleSpans}]
    : [];
}

/** Each line is a row, whose cells are separated by a tab or several spaces. */
export function parsePlainText(text: string): Block[] {
  return text.split(/[\r\n]+/).flatMap(line =>
    groupBlocks(
      'row',
      line
        .replace(MAIL_MARKUP_PATTERN, '')
        .replace(/(?<=\d\.\d\d)\s{2,9}(?=[A-Z*](?: ?[A-Z])?\s{0,80}$)/i, ' ')
        .split(/\s{2,}|\t/)
        .flatMap(cell => createParagraph([{text: cell, isStruck: false}])),
    ),
  );
}
