import type { ReactElement } from "react";

interface PostGridProps {
  userId: string;
  /** Scrolls with the grid. */
  header: ReactElement;
  /** Keeps the last row clear of the home bar or the tab capsule. */
  bottomInset: number;
  /** Called on pull to refresh, for the header's own data. */
  onRefresh?(): void;
}

export function PostGrid({ header }: PostGridProps) {
  return header;
}
