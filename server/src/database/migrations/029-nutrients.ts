export const nutrientsMigration = String.raw`
  alter table products add column nutrients jsonb;

  -- Removes sign-in secrets. A tombstone would also delete the copy on the user's phone.
  delete from scans
  where escaped_value ~* 'otpauth(-migration)?(:|%3a)'
    or escaped_value ~* '^[\s\ufeff]*(url:\s*)?(fido:/|(motp|phonefactor|msauth|duo|oktaverify|authy|tsdevice):/|sgnl://linkdevice|tg://login|https://[\w-]+\.duosecurity\.com/(activate|android|iphone)/)';
`;
