import type { Feature } from "@/navigation/routes";
import { RankingScreen } from "./RankingScreen";
import { TokenHistoryScreen } from "./TokenHistoryScreen";
import { TokensOverlay } from "./TokensOverlay";

export type RankingRoutes = {
  Ranking: undefined;
  TokenHistory: undefined;
};

export const rankingFeature: Feature<keyof RankingRoutes> = {
  screens: {
    Ranking: { component: RankingScreen, path: "ranking" },
    TokenHistory: { component: TokenHistoryScreen, path: "tokens" },
  },
  Overlay: TokensOverlay,
};
