import { useTranslation } from "react-i18next";
import { getPlanState, isPlanActive, type Plan } from "@domain/plans/plan";
import { MINUTE_MS } from "@domain/time";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Header } from "@/components/ui/Header";
import { LinkedText } from "@/components/ui/LinkedText";
import { Notice, OfflineNotice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { useNow } from "@/hooks/useNow";
import type { ScreenProps } from "@/navigation/routes";
import { AttendeePreview } from "./AttendeePreview";
import { PlanFacts } from "./PlanFacts";
import { PlanFooter } from "./PlanFooter";
import { PlanHero } from "./PlanHero";
import { PlanLoader } from "../PlanLoader";
import { PlanMenu } from "./PlanMenu";

export function PlanDetailScreen({ route }: ScreenProps<"PlanDetail">) {
  return (
    <PlanLoader planId={route.params.planId}>{(plan) => <PlanDetail plan={plan} />}</PlanLoader>
  );
}

function PlanDetail({ plan }: { plan: Plan }) {
  const { t } = useTranslation("plans");
  const now = useNow(MINUTE_MS);
  const state = getPlanState(plan, now);

  return (
    <ScrollScreen
      header={
        <Header>
          <PlanMenu plan={plan} isActive={isPlanActive(plan, now)} />
        </Header>
      }
      footer={<PlanFooter plan={plan} state={state} />}
    >
      <OfflineNotice hasGutter={false} />
      <SuspensionNotice hasGutter={false} />
      {plan.hidden && <Notice variant="error" icon="hide" message={t("detail.hidden")} />}
      <PlanHero plan={plan} state={state} />
      <PlanFacts plan={plan} now={now} />
      {plan.description !== "" && (
        <LinkedText tone="onSurfaceVariant" selectable>
          {plan.description}
        </LinkedText>
      )}
      <AttendeePreview plan={plan} state={state} />
    </ScrollScreen>
  );
}
