import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import type { Score } from "@domain/tokens/ranking";
import { Touchable } from "@/components/ui/Touchable";
import { useRankedUser } from "./useRankedUser";

interface ScoreLinkProps {
  score: Score;
  rank: number;
  style: StyleProp<ViewStyle>;
  /** `name` is empty while the user loads. */
  children(name: string): ReactNode;
}

/** Opens the profile of a ranked user. Renders nothing for a blocked or deleted one. */
export function ScoreLink({ score, rank, style, children }: ScoreLinkProps) {
  const { t } = useTranslation("tokens");
  const navigation = useNavigation();
  const user = useRankedUser(score.id);
  if (user === null) return null;
  const name = user?.displayName ?? "";

  return (
    <Touchable
      aria-label={t("ranking.rowLabel", { rank, name, count: score.points })}
      onPress={() => navigation.navigate("UserProfile", { userId: score.id })}
      style={style}
    >
      {children(name)}
    </Touchable>
  );
}
