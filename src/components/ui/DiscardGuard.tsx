import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./ConfirmDialog";

/** Asks before a back gesture or button leaves a screen that has unsaved input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
