import {icons as iconSet} from '@iconify-json/fluent-emoji-flat';

/** Returns the SVG elements of an emoji, on a 32-unit canvas. */
export function getEmojiBody(emojiName: string): string {
  const icon = iconSet.icons[emojiName];
  if (!icon) {
    throw new Error(`emojiName must be in the set, received "${emojiName}"`);
  }
  return icon.body;
}
