/** Receipts print the date, so a fixed server time gives OCR the same images in every run. It is far from midnight in the US and in UTC. */
export const RECEIPT_TIME = '2026-12-09T20:00:00Z';
