/** A one-time password key is a secret anywhere in a code, such as inside the address of a QR image. */
const ONE_TIME_PASSWORD_PATTERN = /otpauth(-migration)?(:|%3a)/i;
/** Passkeys, other authenticators' activation codes, and codes that link a device to an account. */
const SECRET_SCHEME_PATTERN =
  /^\s*(url:\s*)?(fido:\/|(motp|phonefactor|msauth|duo|oktaverify|authy|tsdevice):\/|sgnl:\/\/linkdevice|tg:\/\/login|https:\/\/[\w-]+\.duosecurity\.com\/(activate|android|iphone)\/)/i;

/** Returns whether `value` grants access to an account elsewhere. Such a scan never leaves its device. */
export function isSignInSecret(value: string): boolean {
  return (
    ONE_TIME_PASSWORD_PATTERN.test(value) || SECRET_SCHEME_PATTERN.test(value)
  );
}
