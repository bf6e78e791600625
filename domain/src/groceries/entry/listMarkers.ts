const LIST_MARKER_PATTERN =
  /^(?:[-–—*+>•‣⁃·∙■-◿☐-☒✓✔✅⬜]\ufe0f? ?|\[[ x✓]?\] ?|\( ?\) ?|\d{1,3}(?:\) ?|\. |\.(?=[a-z]|$)))+/i;

/** Removes bullets, checkboxes, numbering and a final period. */
export function stripListMarkers(text: string): string {
  return text
    .trim()
    .replace(LIST_MARKER_PATTERN, '')
    .replace(/(?: ?\.){1,3}$/, '');
}
