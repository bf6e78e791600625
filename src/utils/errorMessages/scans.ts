export const scanErrorMessages = {
  product_lookup_failed:
    "Product details aren't available right now. Try again in a minute.",
  scan_history_full:
    'Your account has no room for more scans, so this one stays on this phone. Clear your history to make room.',
  code_too_long: 'This code holds too much data to save.',
};
