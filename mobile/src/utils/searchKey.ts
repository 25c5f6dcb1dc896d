import deburr from 'lodash/deburr';

/**
 * Folds case, accents, typographic quotes and white space, so that "CREME" matches "Crème".
 * The meals table stores these keys: a change here needs a migration that recomputes them.
 */
export function createSearchKey(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase())
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

export function splitSearchTerms(searchText: string): string[] {
  const searchKey = createSearchKey(searchText);
  return searchKey === '' ? [] : searchKey.split(' ');
}
