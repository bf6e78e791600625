import uuid from 'react-native-uuid';

/** Returns a UUID for a local record. It is not cryptographically random, so it is never a secret. */
export function generateId(): string {
  return uuid.v4();
}
