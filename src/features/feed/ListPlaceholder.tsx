import type { ReactNode } from "react";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import type { EntryListState } from "@/services/entries/entryListTypes";

interface ListPlaceholderProps {
  state: EntryListState<unknown>;
  skeleton: ReactNode;
  /** The empty state. */
  children: ReactNode;
}

/** What a list without rows shows. */
export function ListPlaceholder({ state, skeleton, children }: ListPlaceholderProps) {
  if (state.items) return children;
  return <LoadingPlaceholder failureReason={state.failureReason} skeleton={skeleton} />;
}
