import type { Feature } from "@/navigation/routes";

export type ProfileRoutes = {
  UserProfile: { userId: string };
  EditProfile: undefined;
};

export const profileFeature: Feature<keyof ProfileRoutes> = { screens: {} };
