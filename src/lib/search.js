const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// A time zone's name, such as America/New_York, separates its words with these.
const WORD_SEPARATORS = /[\s/_]+/;

function normalizeText(text) {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

/** Returns the items whose `listTexts(item)` contain every word of `searchText`, ignoring case and accents. */
export function searchItems(items, searchText, listTexts) {
  if (!searchText) return items;
  const words = normalizeText(searchText).split(WORD_SEPARATORS);
  return items.filter(item => {
    const text = normalizeText(listTexts(item).join(' '));
    return words.every(word => text.includes(word));
  });
}
