import {lightPalette, TINTS_BY_AISLE} from '@cartpenny/domain';
import {createLogoSvg} from '../../src/assets/logo';
import {getEmojiBody} from './emojiSet';

/** `x` and `y` are the emoji's center. */
function drawEmoji(
  emojiName: string,
  x: number,
  y: number,
  size: number,
  angle = 0,
): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${size / 32}) translate(-16 -16)">${getEmojiBody(emojiName)}</g>`;
}

/** A full grocery bag with the app's logo, for both themes. */
export function createWelcomeSvg(): string {
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 240" width="1080" height="810">',
    `<circle cx="160" cy="118" r="116" fill="${TINTS_BY_AISLE.produce}"/>`,
    `<circle cx="40" cy="70" r="22" fill="${TINTS_BY_AISLE.bakery}"/>`,
    `<circle cx="290" cy="104" r="26" fill="${TINTS_BY_AISLE.meat}"/>`,
    `<rect x="22" y="224" width="276" height="10" rx="5" fill="${TINTS_BY_AISLE.other}"/>`,
    drawEmoji('baguette-bread', 196, 66, 104, -26),
    drawEmoji('leafy-green', 126, 72, 86, -58),
    drawEmoji('carrot', 162, 84, 72, -44),
    drawEmoji('bell-pepper', 208, 106, 42, 14),
    drawEmoji('tomato', 118, 106, 44, -10),
    drawEmoji('lemon', 184, 110, 36, 10),
    `<path d="M98 112H222Q228 112 227.5 118L219 219Q218 229 208 229H112Q102 229 101 219L92.5 118Q92 112 98 112Z" fill="${lightPalette.primaryFill}"/>`,
    `<rect x="89" y="110" width="142" height="16" rx="6" fill="${lightPalette.link}"/>`,
    `<g transform="translate(111 128) scale(1.36)">${createLogoSvg().replace('<svg', '<svg width="72" height="72"')}</g>`,
    drawEmoji('glass-of-milk', 238, 196, 72),
    drawEmoji('cheese-wedge', 268, 210, 48),
    drawEmoji('avocado', 56, 204, 54, -10),
    drawEmoji('red-apple', 92, 208, 52),
    drawEmoji('croissant', 40, 70, 30),
    drawEmoji('strawberry', 290, 104, 32, 14),
    '</svg>',
  ].join('');
}
