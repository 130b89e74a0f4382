import Fuse from 'fuse.js';

const SEARCH_OPTIONS = {
  keys: ['name'],
  ignoreDiacritics: true,
  ignoreLocation: true,
  // Every word has to match, in any order.
  useTokenSearch: true,
  tokenMatch: 'all' as const,
  // One wrong letter in four.
  threshold: 0.25,
};

/** Returns a function that lists the routes whose names match a query, best match first. */
export function createRouteSearch<Named extends { name: string }>(routes: Named[]) {
  let index: Fuse<Named> | undefined;
  return (query: string): Named[] => {
    if (query.trim() === '') return routes;
    index ??= new Fuse(routes, SEARCH_OPTIONS);
    return index.search(query).map(({ item }) => item);
  };
}
