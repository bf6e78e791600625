import {isTag, isText, type AnyNode, type Element} from 'domhandler';
import {DomUtils, parseDocument} from 'htmlparser2';
import {
  countAmounts,
  createParagraph,
  getBlockText,
  groupBlocks,
  isPriceBlock,
  parsePlainText,
  type Block,
  type Span,
} from './blocks';
import {createStyleResolver, type Style} from './htmlStyles';

interface InheritedStyle {
  isStruck: boolean;
  isTiny: boolean;
  isPreformatted: boolean;
}

/** Null is a line break. */
type Content = Span | Block | null;

const SKIPPED_TAG_PATTERN =
  /^(?:title|script|style|template|noscript|svg|iframe|object|canvas|video|audio|select|textarea|nav)$/;
const INLINE_TAG_PATTERN =
  /^(?:a|abbr|b|bdi|big|code|del|em|font|i|img|ins|label|mark|nobr|s|small|span|strike|strong|sub|sup|time|tt|u|wbr|o:p)$/;
/** A saved page lacks its linked style sheets, so conventional class names stand in for them. */
const HIDDEN_CLASS_PATTERN =
  /(?:^|\s)(?:(?:\w+-)?offscreen|(?:a|aok|is)-hidden|sr-only|visually-?hidden|screen-?reader[\w-]*|[\w-]*popover-preload)(?:\s|$)/i;
const MODAL_CLASS_PATTERN = /(?:modal|dialog)-root/i;
const STRUCK_CLASS_PATTERN = /strike|line-?through/i;
const NAVIGATION_ID_PATTERN = /^nav-?(?:bar|footer)/i;
const MIN_RECEIPT_AMOUNT_COUNT = 4;

function isHidden({name, attribs}: Element, style: Style): boolean {
  // Pages hide their root until a script has run.
  if (name === 'html' || name === 'body') {
    return false;
  }
  return (
    SKIPPED_TAG_PATTERN.test(name) ||
    'hidden' in attribs ||
    (name === 'dialog' && !('open' in attribs)) ||
    attribs.role === 'navigation' ||
    NAVIGATION_ID_PATTERN.test(attribs.id ?? '') ||
    HIDDEN_CLASS_PATTERN.test(attribs.class ?? '') ||
    style.display === 'none' ||
    style.visibility === 'hidden' ||
    parseFloat(style.opacity ?? '') === 0 ||
    (style.overflow === 'hidden' &&
      [style.height, style['max-height']].some(size =>
        /^(?:0\D*|1px)$/.test(size ?? ''),
      )) ||
    (style.position === 'absolute' && parseFloat(style.left ?? '') < -900)
  );
}

function inheritStyle(
  parent: InheritedStyle,
  {name, attribs}: Element,
  style: Style,
): InheritedStyle {
  const fontSize = style['font-size'];
  return {
    isStruck:
      parent.isStruck ||
      ['s', 'del', 'strike'].includes(name) ||
      STRUCK_CLASS_PATTERN.test(
        `${attribs.class} ${style['text-decoration']} ${style['text-decoration-line']}`,
      ),
    isTiny: fontSize
      ? /^(?:0\D*|[12]p[xt])$/.test(fontSize)
      : parent.isTiny && !/font:/i.test(attribs.style ?? ''),
    isPreformatted:
      parent.isPreformatted || name === 'pre' || style['white-space'] === 'pre',
  };
}

/** Joins consecutive spans into paragraphs. */
function collectBlocks(contents: Content[], isPreformatted: boolean): Block[] {
  const blocks: Block[][] = [];
  let spans: Span[] = [];
  for (const content of [...contents, null]) {
    if (content && 'text' in content) {
      spans.push(content);
      continue;
    }
    blocks.push(
      isPreformatted
        ? parsePlainText(spans.map(span => span.text).join(''))
        : createParagraph(spans),
      content ? [content] : [],
    );
    spans = [];
  }
  return blocks.flat();
}

/** Images are never loaded. The alternative text of a logo can be all that names the store. */
function getLogoText({
  attribs: {alt = '', src = '', id = '', class: className = ''},
}: Element): string {
  return /logo/i.test(`${alt} ${id} ${className} ${src.slice(0, 300)}`)
    ? ` ${alt} `
    : '';
}

function countSubtotals(blocks: Block[]): number {
  return (
    blocks
      .map(getBlockText)
      .join(' ')
      .match(/subtotal/gi)?.length ?? 0
  );
}

/** Returns the visible text of a page without its menus, or only that of an open dialog that holds a receipt. */
export function parseHtml(html: string): Block[] {
  const document = parseDocument(html);
  const resolveStyle = createStyleResolver(document);
  let dialogBlocks: Block[] | undefined;

  function convertElement(element: Element, parent: InheritedStyle): Content[] {
    const {name, attribs, children} = element;
    const style = resolveStyle(element);
    if (isHidden(element, style)) {
      return [];
    }
    if (name === 'img') {
      return [{text: getLogoText(element), isStruck: false}];
    }
    const inherited = inheritStyle(parent, element, style);
    const {display = INLINE_TAG_PATTERN.test(name) ? 'inline' : 'block'} =
      style;
    const hasBlockChildren = display === 'flex' || display === 'grid';
    const contents = children.flatMap(child =>
      hasBlockChildren && isTag(child)
        ? [null, ...convertElement(child, inherited), null]
        : convertNode(child, inherited),
    );
    if (INLINE_TAG_PATTERN.test(name) && display.startsWith('inline')) {
      return contents;
    }
    const childBlocks = collectBlocks(contents, inherited.isPreformatted);
    const isRow =
      name === 'tr' ||
      display === 'table-row' ||
      (childBlocks.length === 2 &&
        isPriceBlock(childBlocks[1]!) &&
        !/^t(?:able|body)$/.test(name));
    const blocks = groupBlocks(isRow ? 'row' : 'stack', childBlocks);
    if (
      name === 'dialog' ||
      attribs.role === 'dialog' ||
      MODAL_CLASS_PATTERN.test(attribs.class ?? '')
    ) {
      const text = blocks.map(getBlockText).join(' ');
      if (
        countSubtotals(blocks) > 0 &&
        /\btax/i.test(text) &&
        countAmounts(text) >= MIN_RECEIPT_AMOUNT_COUNT
      ) {
        dialogBlocks ??= blocks;
      }
    }
    return [null, ...blocks];
  }

  function convertNode(node: AnyNode, inherited: InheritedStyle): Content[] {
    if (isTag(node)) {
      return convertElement(node, inherited);
    }
    return isText(node) && !inherited.isTiny
      ? [{text: node.data, isStruck: inherited.isStruck}]
      : [];
  }

  const bodyBlocks = collectBlocks(
    document.children.flatMap(node =>
      convertNode(node, {
        isStruck: false,
        isTiny: false,
        isPreformatted: false,
      }),
    ),
    false,
  );
  const titles = DomUtils.getElementsByTagName('title', document, true, 1);
  return [
    ...createParagraph([{text: DomUtils.textContent(titles), isStruck: false}]),
    // A page with a subtotal of its own is the order, and the dialog only a breakdown of its total.
    ...(dialogBlocks &&
    countSubtotals(dialogBlocks) === countSubtotals(bodyBlocks)
      ? dialogBlocks
      : bodyBlocks),
  ];
}
