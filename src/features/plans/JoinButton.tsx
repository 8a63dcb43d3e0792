import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { joinPlanContract } from "@domain/plans/callables";
import { Button } from "@/components/ui/Button";
import { useSession } from "@/hooks/contexts";
import { useIsSuspended } from "@/hooks/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";
import { playImpactHaptic } from "@/services/haptics";
import { usePlanAction } from "./usePlanAction";

type JoinButtonProps = { planId: string } & Pick<ComponentProps<typeof Button>, "variant" | "size">;

export function JoinButton({ planId, ...buttonProps }: JoinButtonProps) {
  const { t } = useTranslation("plans");
  const session = useSession();
  const isOnline = useIsOnline();
  const isSuspended = useIsSuspended();
  const join = usePlanAction(async () => {
    await session.call(joinPlanContract, { planId });
    playImpactHaptic();
  });

  return (
    <Button
      {...buttonProps}
      label={t("actions.join")}
      isLoading={join.isPending}
      isDisabled={!isOnline || isSuspended}
      onPress={join.run}
    />
  );
}
