const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns the untagged spellings of `email` that reach its mailbox, the normalized one first. */
export function listMailboxAddresses(email: string): string[] {
  const address = email.trim().toLowerCase();
  const separatorIndex = address.lastIndexOf('@');
  if (separatorIndex < 0) {
    return [address];
  }
  const name = address.slice(0, separatorIndex).replace(/(.)\+.*/, '$1');
  const domain = address.slice(separatorIndex + 1);
  return GMAIL_DOMAINS.includes(domain)
    ? [name.replace(/\./g, ''), name].flatMap(spelling =>
        GMAIL_DOMAINS.map(gmailDomain => `${spelling}@${gmailDomain}`),
      )
    : [`${name}@${domain}`];
}

/** Returns one address for all spellings of a mailbox: without its tag and, for Gmail, its dots. */
export function normalizeMailbox(email: string): string {
  return listMailboxAddresses(email)[0]!;
}
