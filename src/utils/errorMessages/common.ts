import {LAST_ADMIN_MESSAGE, US_ONLY_MESSAGE} from '@cartpenny/domain';

export const commonErrorMessages = {
  network_error: "Can't reach Cartpenny. Check your connection and try again.",
  invalid_response:
    "Can't reach Cartpenny. If you're on public Wi-Fi, sign in to the network first.",
  rate_limited: 'Too many tries. Wait a while and try again.',
  unauthenticated: 'Your session has ended. Sign in again to continue.',
  not_found: 'This is no longer available.',
  us_only: US_ONLY_MESSAGE,
  last_admin: LAST_ADMIN_MESSAGE,
  invalid_code:
    'That code is wrong or has expired. Check it, or get a new one.',
  too_many_attempts: 'Too many tries with that code. Get a new one.',
  too_many_preferences: "Your account can't save any more choices.",
  mail_unavailable:
    "We couldn't send the e-mail. Check the address and try again in a minute.",
  file_too_large:
    'That photo is over 10 MB. Retake it or choose a smaller one.',
  too_many_pixels:
    'That photo has too many megapixels. Retake it at a lower resolution.',
  unsupported_image:
    "That file isn't a photo. Use a JPEG, PNG, WebP or HEIC image.",
  corrupt_image:
    "That photo is damaged and can't be opened. Retake it or choose another.",
  storage_unavailable:
    "We can't save photos right now. Try again in a few minutes.",
};
