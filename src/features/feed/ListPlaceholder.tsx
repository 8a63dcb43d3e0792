import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { EntryListState } from "@/services/entries/entryListTypes";

interface ListPlaceholderProps {
  state: EntryListState<unknown>;
  skeleton: ReactNode;
  /** The empty state. */
  children: ReactNode;
}

/** What a list without rows shows. After a failure it leaves the screen to the failure's notice. */
export function ListPlaceholder({ state, skeleton, children }: ListPlaceholderProps) {
  const { t } = useTranslation("feed");
  const isOnline = useIsOnline();
  if (state.items) return children;
  if (state.failureReason !== null) return null;
  if (isOnline) return skeleton;
  return (
    <EmptyState
      icon="offline"
      accent="blue"
      title={t("list.offlineTitle")}
      message={t("list.offlineMessage")}
    />
  );
}
