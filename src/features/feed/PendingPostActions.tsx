import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { getDraftStore, isDraftEmpty, moveToDraft } from "@/features/composer/draft";
import { useSession } from "@/hooks/contexts";
import type { QueueItem } from "@/services/queue/queueTypes";
import { spacing } from "@/styles/metrics";
import { discardPendingPost, getPostChannel, type PendingPost } from "./postChannel";

/** Discard, Edit and Retry, for a post that is not being sent. */
export function PendingPostActions({ item }: { item: QueueItem<PendingPost> }) {
  const { t } = useTranslation(["feed", "common"]);
  const session = useSession();
  const navigation = useNavigation();
  // The Composer holds one draft, which editing this post would overwrite.
  const canEdit = useStore(getDraftStore(session), isDraftEmpty);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleEdit() {
    void moveToDraft(session, item);
    navigation.navigate("Composer");
  }

  return (
    <View style={styles.actions}>
      <Button
        size="small"
        variant="muted"
        label={t("common:discard.confirm")}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {canEdit && (
        <Button
          size="small"
          variant="muted"
          label={t("common:actions.edit")}
          onPress={handleEdit}
          style={styles.button}
        />
      )}
      {item.status === "failed" && (
        <Button
          size="small"
          icon="retry"
          label={t("common:actions.retry")}
          onPress={() => getPostChannel(session).retry(item.id)}
          style={styles.button}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("draft.discardTitle")}
        message={t("draft.discardMessage")}
        confirmLabel={t("common:discard.confirm")}
        onConfirm={() => void discardPendingPost(session, item)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
