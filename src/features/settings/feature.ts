import type { Feature } from "@/navigation/routes";

export type SettingsRoutes = {
  Settings: undefined;
  LinkedDevices: undefined;
};

export const settingsFeature: Feature<keyof SettingsRoutes> = { screens: {} };
