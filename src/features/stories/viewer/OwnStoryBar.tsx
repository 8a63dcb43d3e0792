import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { IconButton } from "@/components/ui/IconButton";
import { useToast } from "@/components/ui/Toast";
import { deletePost } from "@/features/feed/postActions";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { describeFailure } from "@/locales/describeFailure";
import { spacing } from "@/styles/metrics";
import { getStoryViews } from "../storyViews";
import type { StoryFooterProps } from "./StoryFooter";

/** The author's view count, which opens the list of viewers, and Delete. */
export function OwnStoryBar({ story, onBusyChange }: StoryFooterProps) {
  const { t } = useTranslation(["stories", "common"]);
  const session = useSession();
  const navigation = useNavigation();
  const showToast = useToast();
  const blockedUserIds = useBlockedUserIds();
  const views = useRemoteValue(getStoryViews(session, story.id)).value;
  const count = views?.filter(({ userId }) => !blockedUserIds.has(userId)).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(
    () => deletePost(session, story.id),
    (reason) => showToast(describeFailure(reason)),
  );
  const isBusy = isConfirming || deletion.isPending;
  useEffect(() => onBusyChange(isBusy), [isBusy, onBusyChange]);

  return (
    <View style={styles.bar}>
      <Button
        icon="views"
        label={count === undefined ? t("views.title") : t("views.count", { count })}
        variant="muted"
        size="small"
        onPress={() => navigation.navigate("StoryViews", { storyId: story.id })}
      />
      <IconButton
        icon="delete"
        label={t("deletion.action")}
        variant="muted"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("deletion.title")}
        message={t("deletion.message")}
        confirmLabel={t("common:actions.delete")}
        onConfirm={deletion.run}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
