import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Post } from "@domain/feed/post";
import { OptionsMenu } from "@/components/OptionsMenu";
import type { ControlVariant } from "@/components/ui/controlColors";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { describeFailure } from "@/locales/describeFailure";
import { deletePost } from "../postActions";

interface PostMenuProps {
  post: Post;
  variant: ControlVariant;
  onDeleted?(): void;
}

export function PostMenu({ post, variant, onDeleted }: PostMenuProps) {
  const { t } = useTranslation(["feed", "common"]);
  const session = useSession();
  const navigation = useNavigation();
  const showToast = useToast();
  const deletion = useAction(
    async () => {
      await deletePost(session, post.id);
      showToast(t("post.deleted"));
      onDeleted?.();
    },
    (reason) => showToast(describeFailure(reason)),
  );
  const isOwn = post.authorId === session.userId;

  return (
    <OptionsMenu
      label={t("post.options")}
      variant={variant}
      isDisabled={deletion.isPending}
      actions={[
        isOwn &&
          !post.hidden && {
            label: t("post.edit"),
            icon: "edit",
            onPress: () => navigation.navigate("EditPost", { postId: post.id }),
          },
        !isOwn && {
          label: t("post.viewProfile"),
          icon: "profile",
          onPress: () => navigation.navigate("UserProfile", { userId: post.authorId }),
        },
        !isOwn && {
          label: t("common:actions.report"),
          icon: "report",
          onPress: () => navigation.navigate("Report", { targetType: "post", targetId: post.id }),
        },
      ]}
      destructiveAction={
        isOwn && {
          label: t("post.delete"),
          icon: "delete",
          confirmation: {
            title: t("post.deleteTitle"),
            message: t("post.deleteMessage"),
            confirmLabel: t("common:actions.delete"),
            onConfirm: deletion.run,
          },
        }
      }
    />
  );
}
