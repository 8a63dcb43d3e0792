import type { Feature } from "@/navigation/routes";

export type RankingRoutes = {
  Ranking: undefined;
  TokenHistory: undefined;
};

export const rankingFeature: Feature<keyof RankingRoutes> = { screens: {} };
