import { useTranslation } from "react-i18next";
import type { Block } from "@domain/friends/block";
import { Button } from "@/components/ui/Button";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { describeFailure } from "@/locales/describeFailure";
import { unblockUser } from "./blocking";

export function UnblockButton({ block }: { block: Block }) {
  const { t } = useTranslation("people");
  const session = useSession();
  const showToast = useToast();
  const unblock = useAction(
    async () => {
      await unblockUser(session, block.blockedId);
      showToast(t("blocks.unblocked", { name: block.blockedName }));
    },
    (reason) => showToast(describeFailure(reason)),
  );
  return (
    <Button
      label={t("blocks.unblock")}
      variant="muted"
      size="small"
      isLoading={unblock.isPending}
      onPress={unblock.run}
    />
  );
}
