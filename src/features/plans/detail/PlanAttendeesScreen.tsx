import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import type { Plan } from "@domain/plans/plan";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { OfflineNotice } from "@/components/ui/Notice";
import { Screen, useBottomInset } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { AttendeeRow } from "./AttendeeRow";
import { PlanLoader } from "../PlanLoader";
import { useVisibleAttendeeIds } from "../useVisibleAttendeeIds";

export function PlanAttendeesScreen({ route }: ScreenProps<"PlanAttendees">) {
  return (
    <PlanLoader planId={route.params.planId}>{(plan) => <AttendeeList plan={plan} />}</PlanLoader>
  );
}

function AttendeeList({ plan }: { plan: Plan }) {
  const { t } = useTranslation("plans");
  const paddingBottom = useBottomInset();
  return (
    <Screen>
      <Header title={t("detail.attendees")} />
      <OfflineNotice />
      <FlashList
        data={useVisibleAttendeeIds(plan)}
        keyExtractor={(userId) => userId}
        // The key stops a recycled row from carrying its dialog over to another attendee.
        renderItem={({ item }) => <AttendeeRow key={item} plan={plan} userId={item} />}
        ListEmptyComponent={<EmptyState icon="friends" accent="yellow" title={t("nobodyYet")} />}
        contentContainerStyle={{ paddingBottom }}
      />
    </Screen>
  );
}
