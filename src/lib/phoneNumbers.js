const NUMBER_PATTERN = /\+?[\s(]*\d(?:[\d\s().–-]|\/(?=\d))*\d/;
// A number that is longer than any country and area code.
const COMPLETE_NUMBER_PATTERN = /^(?:(?:\+|00)\d{8}|(?!00)\d{7})/;
const LABELED_EXTENSION_PATTERN = /^[\s,(]*(?:extension|ext\.?|x|#)\s*(\d+)/i;
// Digits that continue, as in ", 555 0148" or ", 9 to 5", are not an extension.
const COMMA_EXTENSION_PATTERN = /^\s*,+\s*(\d{1,6})\s*(?:$|[#,;/]|or\b)/i;
// As in "+44 (0)20": dialed only without the country code.
const TRUNK_PREFIX_PATTERN = /(\+\d+\s*)\(0\)/;

/** Returns the `tel:` URL of the first number in free text, or null if there is none. */
export function buildDialUrl(text) {
  const match = text?.replace(TRUNK_PREFIX_PATTERN, '$1').match(NUMBER_PATTERN);
  if (!match) return null;
  const number = getFirstNumber(match[0]);
  const suffix = match.input.slice(match.index + number.length);
  const extensionMatch =
    suffix.match(LABELED_EXTENSION_PATTERN) ??
    suffix.match(COMMA_EXTENSION_PATTERN);
  const url = `tel:${removeFormatting(number)}`;
  // The dialer pauses at a comma.
  return extensionMatch ? `${url},${extensionMatch[1]}` : url;
}

/** A slash separates two numbers, unless it follows an area code, as in "030/123456". */
function getFirstNumber(numbers) {
  const separator = [...numbers.matchAll(/\//g)].find(({ index }) =>
    COMPLETE_NUMBER_PATTERN.test(removeFormatting(numbers.slice(0, index))),
  );
  return numbers.slice(0, separator?.index);
}

function removeFormatting(number) {
  return number.replace(/[^+\d]/g, '');
}
