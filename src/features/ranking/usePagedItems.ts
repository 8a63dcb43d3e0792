import { useMemo, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import type { RemoteValue } from "@/services/session/remoteValue";

export interface PageSource<Item> {
  firstPage: RemoteValue<Item[]>;
  pageSize: number;
  fetchPageAfter(item: Item): Promise<Item[]>;
  compareItems(item: Item, otherItem: Item): number;
}

/** A live first page, followed by pages that are fetched once. `source` must not change. */
export function usePagedItems<Item extends { id: string }>(source: PageSource<Item>) {
  const { value: firstPage, failureReason } = useRemoteValue(source.firstPage);
  const [fetched, setFetched] = useState<{ items: Item[]; hasMore: boolean }>({
    items: [],
    hasMore: true,
  });

  const items = useMemo(() => {
    if (!firstPage) return undefined;
    const itemsById = new Map([...fetched.items, ...firstPage].map((item) => [item.id, item]));
    return [...itemsById.values()].sort(source.compareItems);
  }, [fetched, firstPage, source]);

  const nextPage = useAction(async () => {
    const lastItem = items?.at(-1);
    if (!items || !lastItem || items.length < source.pageSize || !fetched.hasMore) return;
    const page = await source.fetchPageAfter(lastItem);
    // The first page is kept too, so that an item which later drops off it leaves no gap.
    setFetched({ items: [...items, ...page], hasMore: page.length === source.pageSize });
  });

  return {
    items,
    failureReason,
    nextPage,
    reload() {
      setFetched({ items: [], hasMore: true });
      source.firstPage.reload();
    },
  };
}
