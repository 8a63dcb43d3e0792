import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ALL_TIME_PERIOD } from "@domain/tokens/ranking";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { OfflineNotice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/styles/metrics";
import { RankingList } from "./RankingList";
import { useWeekPeriod } from "./useWeekPeriod";

export function RankingScreen({ navigation }: ScreenProps<"Ranking">) {
  const { t } = useTranslation("tokens");
  const [isWeekly, setIsWeekly] = useState(true);
  const weekPeriod = useWeekPeriod();
  const period = isWeekly ? weekPeriod : ALL_TIME_PERIOD;

  return (
    <Screen>
      <Header title={t("ranking.title")}>
        <IconButton
          icon="history"
          label={t("history.title")}
          onPress={() => navigation.navigate("TokenHistory")}
        />
      </Header>
      <ChipRow>
        <Chip label={t("ranking.week")} isSelected={isWeekly} onPress={() => setIsWeekly(true)} />
        <Chip
          label={t("ranking.allTime")}
          isSelected={!isWeekly}
          onPress={() => setIsWeekly(false)}
        />
      </ChipRow>
      <View style={styles.content}>
        <OfflineNotice />
        <RankingList key={period} period={period} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingTop: spacing.sm } });
