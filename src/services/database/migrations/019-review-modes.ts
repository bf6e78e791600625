/** JSON escapes the quotation marks in a string, so the pattern occurs only as an offer's key. */
function addReviewMode(column: string): string {
  return `${column} = replace(${column}, '"cashBack":', '"reviewMode":"manual","cashBack":')`;
}

// The feed is downloaded again, because it can hold automatic offers whose mode was not saved.
export const reviewModesMigration: string[] = [
  `UPDATE offer_pages SET ${addReviewMode('offers_json')}, feed_version = ''`,
  `UPDATE cache_entries SET ${addReviewMode('value_json')} WHERE key = 'activations'`,
  `UPDATE outbox SET ${addReviewMode('operation_json')} WHERE queue_name = 'activation-queue'`,
];
