const NUMBER_PATTERN = /\+?[\s(]*\d[\d\s().–-]*\d/;
const EXTENSION_PATTERN = /[\d\s,(](?:extension|ext\.?|x)\s*(\d+)/i;
// As in "+44 (0)20": dialed only without the country code.
const TRUNK_PREFIX_PATTERN = /(\+\d+\s*)\(0\)/;

/** Returns the `tel:` URL of the first number in free text, or null if there is none. */
export function buildDialUrl(text) {
  const number = text
    ?.replace(TRUNK_PREFIX_PATTERN, '$1')
    .match(NUMBER_PATTERN)?.[0];
  if (!number) return null;
  const url = `tel:${number.replace(/[^+\d]/g, '')}`;
  const extension = text.match(EXTENSION_PATTERN)?.[1];
  // The dialer pauses at a comma.
  return extension ? `${url},${extension}` : url;
}
