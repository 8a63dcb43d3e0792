import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SuspensionNotice } from "@/components/people/SuspensionNotice";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useIsSuspended } from "@/hooks/useAccount";
import { spacing } from "@/styles/metrics";
import { getPlanFailureTexts } from "../formatPlan";
import { PlanFilterChips } from "./PlanFilterChips";
import { PlanList } from "./PlanList";
import { NO_FILTER } from "./planListItems";
import { PlansSkeleton } from "../PlansSkeleton";
import { usePosition } from "../usePosition";

export function PlansScreen() {
  const { t } = useTranslation(["plans", "common"]);
  const navigation = useNavigation();
  const isSuspended = useIsSuspended();
  const { isPermitted, position, failureReason, refreshPosition } = usePosition();
  const [filter, setFilter] = useState(NO_FILTER);
  // The permission can be withdrawn in the system settings while "Near me" is selected.
  if (filter.scope === "nearby" && !isPermitted) setFilter(NO_FILTER);
  const needsPosition = filter.scope === "nearby" && position === null;

  return (
    <Screen>
      <Header leading="none" title={t("common:tabs.Plans")}>
        <Button
          size="small"
          variant="yellow"
          icon="add"
          label={t("actions.create")}
          isDisabled={isSuspended}
          onPress={() => navigation.navigate("PlanForm")}
        />
      </Header>
      <PlanFilterChips filter={filter} hasLocationPermission={isPermitted} onChange={setFilter} />
      <View style={styles.content}>
        <OfflineNotice />
        <SuspensionNotice />
        {needsPosition && failureReason === null && <PlansSkeleton />}
        {needsPosition ? (
          <FailureNotice
            reason={failureReason}
            featureTexts={getPlanFailureTexts()}
            onRetry={refreshPosition}
            hasGutter
          />
        ) : (
          <PlanList
            key={`${filter.scope}:${filter.category}`}
            filter={filter}
            position={position}
            onClearFilter={() => setFilter(NO_FILTER)}
            onRefresh={refreshPosition}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: spacing.sm },
});
