/** Returns the URL that `entry` was made from. It can be malicious: never request it. */
export function createListedUrl(entry: string): string {
  if (!entry.startsWith('||')) {
    return `https://${entry}`;
  }
  // A rule that ends in `.` or `*` is the prefix of a host.
  return `https://${entry
    .slice(2)
    .replace(/\*$|(?<=\.)$/, 'x.example')
    .replace(/[|^]$/, '')}`;
}
