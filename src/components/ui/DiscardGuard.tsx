import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./ConfirmDialog";

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  /** Says what will be lost, when that is not typed text. */
  message?: string;
}

/** Asks before a back gesture or button leaves a screen that has unsaved input. */
export function DiscardGuard({ hasUnsavedInput, message }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t("discard.title")}
      message={message ?? t("discard.message")}
      confirmLabel={t("discard.confirm")}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
