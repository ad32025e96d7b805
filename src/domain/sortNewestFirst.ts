/** UTC ISO 8601 strings sort chronologically. Records with equal times keep their order. */
export function sortNewestFirst<Item extends { createdAt: string }>(records: Item[]): Item[] {
  return [...records].sort((first, second) => {
    if (first.createdAt === second.createdAt) return 0;
    return first.createdAt < second.createdAt ? 1 : -1;
  });
}
