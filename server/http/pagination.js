export const PAGE_SIZE = 50;

/**
 * Builds `{ items, next? }` from a keyset query.
 * @param {object[]} rows Selected with `LIMIT PAGE_SIZE + 1`; the extra row signals another page.
 * @param {(row: object) => string | number} getCursor
 */
export function toPage(rows, getCursor) {
  if (rows.length <= PAGE_SIZE) return { items: rows };
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: String(getCursor(items.at(-1))) };
}
