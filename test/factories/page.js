export function buildPage(items, nextCursor = null) {
  return { items, nextCursor, itemCount: items.length };
}
