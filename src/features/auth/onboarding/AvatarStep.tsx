import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Button } from "@/components/ui/Button";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { FailureNotice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { AvatarPicker } from "@/features/profile/AvatarPicker";
import { usePictureDraft } from "@/features/profile/usePictureDraft";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useOwnUser } from "@/hooks/useUser";
import { requireNetwork } from "@/services/session/requireNetwork";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { OnboardingPage, type OnboardingStepProps } from "./OnboardingPage";
import { saveAvatar } from "./saveAvatar";

export function AvatarStep({ onDone }: OnboardingStepProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSession();
  const user = useOwnUser();
  const isSuspended = useIsSuspended();
  const draft = usePictureDraft(null);
  const save = useAction(async () => {
    requireNetwork(session);
    try {
      await saveAvatar(session, await draft.upload());
    } catch (error) {
      draft.markSaveFailed();
      throw error;
    }
    onDone();
  });

  const footer = (
    <>
      <FailureNotice reason={save.failureReason} onRetry={save.run} />
      <Button
        label={t("actions.continue")}
        isDisabled={draft.staged === null || isSuspended}
        isLoading={save.isPending}
        onPress={save.run}
      />
      <Button label={t("actions.notNow")} variant="plain" onPress={onDone} />
    </>
  );

  return (
    <OnboardingPage step="avatar" footer={footer}>
      <SuspensionNotice hasGutter={false} />
      <ColorBlock accent="lime" style={styles.block}>
        <View style={styles.card}>
          <AvatarPicker draft={draft} />
          {user && (
            <View>
              <Text variant="subtitle" align="center">
                {user.displayName}
              </Text>
              <Text tone="onSurfaceCaption" align="center">
                @{user.handle}
              </Text>
            </View>
          )}
        </View>
      </ColorBlock>
    </OnboardingPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { flexGrow: 1, justifyContent: "center", padding: spacing.xl, borderRadius: radii.media },
  card: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.media,
    backgroundColor: colors.background,
  },
}));
