import {
  endAt,
  limit,
  onSnapshot,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from "firebase/firestore";
import { getFailureReason } from "../firebase/failureReason";

export const PAGE_SIZE = 20;
/** A page that grows to this size, for example over a night in the background, is not followed further. */
const MAX_PAGE_SIZE = 5 * PAGE_SIZE;

interface Page {
  /** Undefined until the server has answered. */
  documents?: QueryDocumentSnapshot[];
  /** The inclusive end of the page's range. It is set once, when the page first fills. */
  end?: QueryDocumentSnapshot;
  unsubscribe?(): void;
}

interface PagesObserver {
  onChange(): void;
  onOverflow(): void;
  onFailure(reason: string): void;
}

export interface LivePages {
  /** Every loaded document, in order. Undefined while a page is loading. */
  getDocuments(): QueryDocumentSnapshot[] | undefined;
  hasNextPage(): boolean;
  openNextPage(): void;
  close(): void;
}

/**
 * Listens to `orderedQuery` a page at a time. With a limit alone, each new document would push
 * another off its page and into a gap. So a full page is pinned to its range, and grows instead.
 */
export function openLivePages(orderedQuery: Query, observer: PagesObserver): LivePages {
  const pages: Page[] = [];

  function listenToPage(page: Page, pageQuery: Query): void {
    page.unsubscribe?.();
    page.unsubscribe = onSnapshot(
      page.end
        ? query(pageQuery, endAt(page.end), limit(MAX_PAGE_SIZE))
        : query(pageQuery, limit(PAGE_SIZE)),
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        if (metadata.fromCache || metadata.hasPendingWrites) return;
        if (docs.length === MAX_PAGE_SIZE) return observer.onOverflow();
        page.documents = docs;
        if (!page.end && docs.length === PAGE_SIZE) {
          page.end = docs.at(-1);
          listenToPage(page, pageQuery);
        }
        observer.onChange();
      },
      (error) => observer.onFailure(getFailureReason(error)),
    );
  }

  function openNextPage(): void {
    const previousEnd = pages.at(-1)?.end;
    const page: Page = {};
    pages.push(page);
    listenToPage(page, previousEnd ? query(orderedQuery, startAfter(previousEnd)) : orderedQuery);
  }

  openNextPage();

  return {
    getDocuments: () =>
      pages.at(-1)?.documents ? pages.flatMap((page) => page.documents ?? []) : undefined,
    hasNextPage: () => pages.at(-1)?.end !== undefined,
    openNextPage,
    close: () => pages.forEach((page) => page.unsubscribe?.()),
  };
}
