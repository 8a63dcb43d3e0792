import { useTranslation } from "react-i18next";
import type { User } from "@domain/accounts/user";
import { Notice } from "@/components/ui/Notice";
import { useFriendship } from "./useFriendship";

/** Says that `user` has asked to be friends, and offers to decline. Otherwise renders nothing. */
export function FriendRequestNotice({ user }: { user: User }) {
  const { t } = useTranslation("people");
  const { status, removeFriendship } = useFriendship(user.id);
  if (status !== "incoming") return null;
  return (
    <Notice
      icon="addFriend"
      message={t("friends.incoming", { name: user.displayName })}
      action={{ label: t("friends.decline"), onPress: removeFriendship }}
    />
  );
}
