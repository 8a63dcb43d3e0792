import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Conversation } from "@domain/chats/conversation";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import { accents } from "@/styles/colors";
import { spacing } from "@/styles/metrics";
import { useEnterCall, useLiveCall, useOngoingCall } from "./useCalls";

/** Offers to join the live call of a group or a plan's chat. Renders nothing without one. */
export function LiveCallBanner({ group }: { group: Conversation }) {
  const { t } = useTranslation("calls");
  const { id: conversationId, title } = group;
  const liveCall = useLiveCall(conversationId);
  const ongoingCall = useOngoingCall();
  const isOnline = useIsOnline();
  const enterCall = useEnterCall();
  if (!liveCall || ongoingCall || !isOnline) return null;

  return (
    <View style={styles.banner}>
      <Icon name={liveCall.kind === "video" ? "video" : "call"} color={accents.lime.onFill} />
      <Text variant="label" color={accents.lime.onFill} style={styles.text}>
        {t("inProgress")}
      </Text>
      <Button
        label={t("join")}
        variant="ink"
        size="small"
        onPress={() => enterCall({ conversationId, kind: "audio", title, partnerId: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: accents.lime.fill,
  },
  text: { flex: 1 },
});
