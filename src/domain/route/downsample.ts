/** At most `maxCount` evenly spaced items from the first, and also the last item. */
export function downsampleItems<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}
