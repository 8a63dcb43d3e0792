import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { MAX_PHOTO_COUNT, postTextSchema } from "@domain/feed/post";
import { MediaFailureNotice } from "@/components/media/MediaFailureNotice";
import { useMediaPicker } from "@/components/media/useMediaPicker";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Button } from "@/components/ui/Button";
import { BackButton } from "@/components/ui/Header";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { KeyboardScreen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useOwnUser } from "@/hooks/useUser";
import type { ScreenProps } from "@/navigation/routes";
import { playImpactHaptic } from "@/services/haptics";
import { spacing } from "@/styles/metrics";
import { AudiencePicker } from "./AudiencePicker";
import { ComposerToolbar } from "./ComposerToolbar";
import { addDraftMedia, getDraftStore, isDraftEmpty, submitDraft } from "./draft";
import { DraftMediaStrip } from "./DraftMediaStrip";
import { PostTextInput } from "./PostTextInput";
import { RestoredDraftNotice } from "./RestoredDraftNotice";

export function ComposerScreen({ navigation, route }: ScreenProps<"Composer">) {
  const { t } = useTranslation("feed");
  const session = useSession();
  const showToast = useToast();
  const isSuspended = useIsSuspended();
  const draftStore = getDraftStore(session);
  const draft = useStore(draftStore);
  // Until the setting is known, the narrower audience is the safe one.
  const defaultAudience = useOwnUser()?.defaultAudience ?? "friends";
  const audience = draft.audience ?? defaultAudience;
  const opensAsStory = Boolean(route.params?.isStory);

  useLayoutEffect(() => {
    if (isDraftEmpty(draftStore.getState()))
      draftStore.setState({ audience: null, isStory: false });
    if (opensAsStory) draftStore.setState({ isStory: true });
  }, [draftStore, opensAsStory]);

  const picker = useMediaPicker(async (pickedMedia) => {
    const hasKeptAll = await addDraftMedia(session, pickedMedia);
    if (!hasKeptAll) showToast(t("composer.mediaLimit", { maxCount: MAX_PHOTO_COUNT }));
  });
  const submission = useAction(async () => {
    playImpactHaptic();
    await submitDraft(session, audience);
    navigation.popTo("Tabs", { screen: "Feed" });
  });
  const isValid = !isDraftEmpty(draft) && postTextSchema.safeParse(draft.text).success;

  return (
    <KeyboardScreen>
      <View style={styles.header}>
        <BackButton icon="close" />
        <View style={styles.audience}>
          <AudiencePicker
            audience={audience}
            onChange={(option) => draftStore.setState({ audience: option })}
          />
        </View>
        <Button
          size="small"
          label={t("composer.submit")}
          isDisabled={!isValid || isSuspended || picker.isPending}
          isLoading={submission.isPending}
          onPress={submission.run}
        />
      </View>
      <OfflineNotice />
      <SuspensionNotice />
      <FailureNotice reason={submission.failureReason} onRetry={submission.run} hasGutter />
      <RestoredDraftNotice draft={draft} />
      <PostTextInput
        value={draft.text}
        placeholder={t(draft.isStory ? "composer.storyPlaceholder" : "composer.placeholder")}
        onChangeText={(text) => draftStore.setState({ text })}
      />
      <MediaFailureNotice reason={picker.failureReason} hasGutter />
      <DraftMediaStrip media={draft.media} />
      {draft.isStory && (
        <Text variant="caption" tone="onSurfaceCaption" style={styles.storyHint}>
          {t(draft.media.length > 1 ? "composer.storiesHint" : "composer.storyHint")}
        </Text>
      )}
      <ComposerToolbar
        draft={draft}
        isPicking={picker.isPending}
        onPick={picker.run}
        onChangeIsStory={(isStory) => draftStore.setState({ isStory })}
      />
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  audience: { flex: 1, alignItems: "flex-start" },
  storyHint: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
