import * as v from 'valibot';

const EmailAddressSchema = v.pipe(
  v.string(),
  // An address copied from a contact card or a link can carry direction marks or "mailto:".
  v.transform((text) =>
    text
      .replace(/\p{Cf}/gu, '')
      .trim()
      .replace(/^mailto:/i, ''),
  ),
  v.rfcEmail(),
  // rfcEmail accepts a host name with no top-level domain.
  v.regex(/@.+\.[^.]{2,}$/),
);

/** Returns the address in `text`, or null when `text` is not exactly one valid address. */
export function parseEmailAddress(text: string): string | null {
  const result = v.safeParse(EmailAddressSchema, text);
  return result.success ? result.output : null;
}
