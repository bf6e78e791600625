export function formatFileUri(absolutePath: string): string {
  return `file://${encodeURI(absolutePath)}`;
}

export function parseFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
