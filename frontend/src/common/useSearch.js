import { useMemo } from 'react';
import { createSearch } from './search';

/** getTexts must be a stable function. The index is built on the first keystroke, so opening a list costs nothing. */
export function useSearch(items, getTexts, query) {
  const hasQuery = query.trim() !== '';
  const search = useMemo(() => (hasQuery ? createSearch(items, getTexts) : null), [hasQuery, items, getTexts]);
  return useMemo(() => (search ? search(query) : items), [search, query, items]);
}
