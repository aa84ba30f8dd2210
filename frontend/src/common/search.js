/** Folds case, accents, final sigma and apostrophes. */
function normalizeSearchText(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replace(/ς/g, 'σ').replace(/’/g, "'").trim();
}

/**
 * Returns a function that filters items by a query. An item matches when the texts from getTexts(item)
 * contain every word of the query.
 */
export function createSearch(items, getTexts) {
  const searchTexts = items.map((item) => normalizeSearchText(getTexts(item).join('\n')));
  return (query) => {
    const words = normalizeSearchText(query).split(/\s+/);
    return items.filter((item, index) => words.every((word) => searchTexts[index].includes(word)));
  };
}
