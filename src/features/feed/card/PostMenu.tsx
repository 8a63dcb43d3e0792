import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Post } from "@domain/feed/post";
import { ActionSheet, type SheetAction } from "@/components/ui/ActionSheet";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import type { ControlVariant } from "@/components/ui/controlColors";
import { IconButton } from "@/components/ui/IconButton";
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
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(
    async () => {
      await deletePost(session, post.id);
      showToast(t("post.deleted"));
      onDeleted?.();
    },
    (reason) => showToast(describeFailure(reason)),
  );

  const ownActions: (SheetAction | false)[] = [
    !post.hidden && {
      label: t("post.edit"),
      icon: "edit",
      onPress: () => navigation.navigate("EditPost", { postId: post.id }),
    },
    {
      label: t("post.delete"),
      icon: "delete",
      isDestructive: true,
      onPress: () => setIsConfirming(true),
    },
  ];
  const classmateActions: SheetAction[] = [
    {
      label: t("post.viewProfile"),
      icon: "profile",
      onPress: () => navigation.navigate("UserProfile", { userId: post.authorId }),
    },
    {
      label: t("common:actions.report"),
      icon: "report",
      onPress: () => navigation.navigate("Report", { targetType: "post", targetId: post.id }),
    },
  ];

  return (
    <>
      <IconButton
        icon="more"
        label={t("post.options")}
        variant={variant}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={post.authorId === session.userId ? ownActions : classmateActions}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("post.deleteTitle")}
        message={t("post.deleteMessage")}
        confirmLabel={t("common:actions.delete")}
        onConfirm={deletion.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
