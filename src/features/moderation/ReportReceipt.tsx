import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ReportTarget } from "@domain/moderation/report";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { ScrollScreen } from "@/components/ui/Screen";
import { BlockDialog } from "@/features/friends/BlockDialog";
import { useUser } from "@/hooks/useUser";
import type { ReportOutcome } from "./submitReport";

interface ReportReceiptProps {
  outcome: ReportOutcome;
  target: ReportTarget;
}

export function ReportReceipt({ outcome, target }: ReportReceiptProps) {
  const { t } = useTranslation(["moderation", "common"]);
  const navigation = useNavigation();
  return (
    <ScrollScreen
      header={<Header leading="close" />}
      footer={<Button label={t("common:actions.done")} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon={outcome === "sent" ? "verified" : "pending"}
        accent="lime"
        title={t(`report.${outcome}.title`)}
        message={t(`report.${outcome}.message`)}
      >
        {target.targetType === "user" && <BlockOffer userId={target.targetId} />}
      </EmptyState>
    </ScrollScreen>
  );
}

/** Renders nothing once the user is blocked. */
function BlockOffer({ userId }: { userId: string }) {
  const { t } = useTranslation("people");
  const user = useUser(userId);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!user) return null;
  return (
    <>
      <Button
        label={t("blocks.blockNamed", { name: user.displayName })}
        icon="block"
        variant="muted"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <BlockDialog user={user} isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
