import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import type { User } from "@domain/accounts/user";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useFriendship } from "./useFriendship";

/** Adds `user` as a friend, or accepts, cancels or unfriends, according to the friendship's state. */
export function FriendButton({ user, style }: { user: User; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation("people");
  const { status, isPending, sendRequest, acceptRequest, removeFriendship } = useFriendship(
    user.id,
  );
  // The other user can change the status while its sheet or dialog is open, which closes it.
  const [pressedStatus, setPressedStatus] = useState<typeof status | null>(null);
  if (pressedStatus !== null && pressedStatus !== status) setPressedStatus(null);
  const openConfirmation = () => setPressedStatus(status);
  const closeConfirmation = () => setPressedStatus(null);
  const buttons = {
    none: { label: t("friends.add"), icon: "addFriend", variant: "lime", onPress: sendRequest },
    incoming: {
      label: t("friends.accept"),
      icon: "check",
      variant: "lime",
      onPress: acceptRequest,
    },
    outgoing: {
      label: t("friends.requested"),
      icon: "pending",
      variant: "muted",
      onPress: openConfirmation,
    },
    friends: {
      label: t("friends.isFriend"),
      icon: "isFriend",
      variant: "muted",
      onPress: openConfirmation,
    },
  } as const;

  return (
    <>
      <Button {...buttons[status]} size="small" isLoading={isPending} style={style} />
      <ActionSheet
        isOpen={pressedStatus === "outgoing"}
        onClose={closeConfirmation}
        actions={[{ label: t("friends.cancel"), icon: "removeFriend", onPress: removeFriendship }]}
      />
      <ConfirmDialog
        isOpen={pressedStatus === "friends"}
        title={t("friends.unfriend.title", { name: user.displayName })}
        message={t("friends.unfriend.message")}
        confirmLabel={t("friends.unfriend.confirm")}
        onConfirm={removeFriendship}
        onClose={closeConfirmation}
      />
    </>
  );
}
