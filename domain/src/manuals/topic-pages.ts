interface ManualPageNumber {
  manualId: string;
  page: number;
}

/** A procedure runs on from the page that its hit opens. By the hit's rank. */
const PAGES_FROM_HIT = [12, 4, 3, 1];

export const HITS_PER_TOPIC = PAGES_FROM_HIT.length;

/** The pages worth keeping for some topics' hits, the most needed first, so that any start of the list is fair to all. */
export function topicPages(hitsByTopic: ManualPageNumber[][], pageCounts: Map<string, number>): ManualPageNumber[] {
  const pages = hitsByTopic
    .flatMap((hits) =>
      hits.flatMap(({ manualId, page }, rank) =>
        Array.from({ length: PAGES_FROM_HIT[rank] ?? 0 }, (_, after) => ({
          manualId,
          page: page + after,
          order: rank * 1.5 + after * (rank + 1),
        })),
      ),
    )
    .filter(({ manualId, page }) => page <= (pageCounts.get(manualId) ?? 0))
    .sort((one, other) => one.order - other.order);
  return [...new Map(pages.map(({ manualId, page }) => [`${manualId} ${page}`, { manualId, page }])).values()];
}
