import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/hooks/useIsOnline";
import { EmptyState } from "./ui/EmptyState";

interface LoadingPlaceholderProps {
  /** After a failure nothing is rendered, which leaves the screen to the failure's notice. */
  failureReason: string | null;
  skeleton: ReactNode;
}

/** Stands in for content that has not loaded. Offline, a skeleton would wait without an end. */
export function LoadingPlaceholder({ failureReason, skeleton }: LoadingPlaceholderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (failureReason !== null) return null;
  if (isOnline) return skeleton;
  return (
    <EmptyState
      icon="offline"
      accent="blue"
      title={t("waitingForConnection.title")}
      message={t("waitingForConnection.message")}
    />
  );
}
