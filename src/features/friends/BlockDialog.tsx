import { useTranslation } from "react-i18next";
import type { User } from "@domain/accounts/user";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { describeFailure } from "@/locales/describeFailure";
import { blockUser } from "./blocking";

interface BlockDialogProps {
  user: User;
  isOpen: boolean;
  onClose(): void;
}

/** Asks for confirmation, then blocks `user`. */
export function BlockDialog({ user, ...dialogProps }: BlockDialogProps) {
  const { t } = useTranslation("people");
  const session = useSession();
  const showToast = useToast();
  const block = useAction(
    () => blockUser(session, user),
    (reason) => showToast(describeFailure(reason)),
  );
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t("blocks.confirm.title", { name: user.displayName })}
      message={t("blocks.confirm.message")}
      confirmLabel={t("blocks.block")}
      onConfirm={block.run}
    />
  );
}
