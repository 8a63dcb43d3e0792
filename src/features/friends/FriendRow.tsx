import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UserRow } from "@/components/people/UserRow";
import { IconButton } from "@/components/ui/IconButton";
import { useDisplayName } from "@/hooks/useUser";
import { spacing } from "@/styles/metrics";
import { useFriendship } from "./useFriendship";

/** A friend, or a pending request with its answers. */
export function FriendRow({ userId }: { userId: string }) {
  const { t } = useTranslation("people");
  const navigation = useNavigation();
  const name = useDisplayName(userId);
  const { status, isPending, acceptRequest, removeFriendship } = useFriendship(userId);
  const isRequest = status === "incoming" || status === "outgoing";

  // The buttons are beside the row, since a screen reader cannot reach one button inside another.
  return (
    <View style={[styles.row, isRequest && styles.withButtons]}>
      <View style={styles.user}>
        <UserRow
          userId={userId}
          trailing={isRequest ? null : undefined}
          onPress={() => navigation.navigate("UserProfile", { userId })}
        />
      </View>
      {isRequest && (
        <IconButton
          icon="close"
          variant="muted"
          label={t(status === "incoming" ? "friends.declineFrom" : "friends.cancelTo", { name })}
          isDisabled={isPending}
          onPress={removeFriendship}
        />
      )}
      {status === "incoming" && (
        <IconButton
          icon="check"
          variant="lime"
          label={t("friends.acceptFrom", { name })}
          isDisabled={isPending}
          onPress={acceptRequest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  withButtons: { paddingRight: spacing.gutter },
  user: { flex: 1 },
});
