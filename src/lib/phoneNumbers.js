// A slash between digits is part of a number; one with spaces separates two numbers.
const NUMBER_PATTERN =
  /(\+?[\s(]*\d(?:[\d\s().–-]|\/(?=\d))*\d)(?:[\s,(]*(?:extension|ext\.?|x)\s*(\d+))?/i;
// As in "+44 (0)20": dialed only without the country code.
const TRUNK_PREFIX_PATTERN = /(\+\d+\s*)\(0\)/;

/** Returns the `tel:` URL of the first number in free text, or null if there is none. */
export function buildDialUrl(text) {
  const match = text?.replace(TRUNK_PREFIX_PATTERN, '$1').match(NUMBER_PATTERN);
  if (!match) return null;
  const [, number, extension] = match;
  const url = `tel:${number.replace(/[^+\d]/g, '')}`;
  // The dialer pauses at a comma.
  return extension ? `${url},${extension}` : url;
}
