import { openSettings } from "expo-linking";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { FailureNotice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useServices, useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { enablePush } from "./enablePush";

/** Offers to turn push on. Renders nothing while the phone allows it. */
export function PushPermissionCard() {
  const { t } = useTranslation(["notifications", "common"]);
  const session = useSession();
  const { push } = useServices();
  const isAppActive = useIsAppActive();
  const [isAllowed, setIsAllowed] = useState(true);
  const [wasRefused, setWasRefused] = useState(false);

  const request = useAction(async () => {
    const isEnabled = await enablePush(session, push);
    setIsAllowed(isEnabled);
    setWasRefused(!isEnabled);
  });

  // Checks again when the user returns from the system settings. It rejects only with permission.
  useEffect(() => {
    if (!isAppActive) return;
    push.register({ shouldPrompt: false }).then(
      (pushToken) => setIsAllowed(pushToken !== null),
      () => setIsAllowed(true),
    );
  }, [push, isAppActive]);

  if (isAllowed) return null;
  return (
    <>
      <ColorBlock accent="yellow" style={styles.card}>
        <Text role="heading" variant="heading" color={accents.yellow.onFill}>
          {t("permission.title")}
        </Text>
        <Text variant="bodySmall" color={accents.yellow.onFill}>
          {t(wasRefused ? "permission.refused" : "permission.message")}
        </Text>
        <Button
          label={wasRefused ? t("common:actions.openSettings") : t("permission.action")}
          variant="ink"
          size="small"
          isLoading={request.isPending}
          onPress={wasRefused ? () => void openSettings() : request.run}
          style={styles.button}
        />
      </ColorBlock>
      <FailureNotice reason={request.failureReason} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.media },
  button: { alignSelf: "flex-start", marginTop: spacing.sm },
});
