import type { Item } from '@inbox/core/models/item';
import type { ApiClient } from '@inbox/dev/client/api-client';

async function fetchAllPages<Page extends { nextCursor: string | null }>(
  fetchPage: (cursor?: string) => Promise<Page>,
  cursor?: string,
): Promise<Page[]> {
  const page = await fetchPage(cursor);
  return page.nextCursor ? [page, ...(await fetchAllPages(fetchPage, page.nextCursor))] : [page];
}

/** Pages through every conversation of a business, as its owner could in the app. */
export async function listAllItems(api: ApiClient) {
  const items: Item[] = [];
  for (const filter of ['all', 'snoozed', 'blocked'] as const) {
    const pages = await fetchAllPages((cursor) => api.listConversations({ filter, cursor }));
    for (const { id } of pages.flatMap((page) => page.conversations)) {
      const itemPages = await fetchAllPages((cursor) => api.listItems({ id, cursor }));
      items.push(...itemPages.flatMap((page) => page.items));
    }
  }
  return items;
}
