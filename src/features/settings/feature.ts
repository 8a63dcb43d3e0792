import type { Feature } from "@/navigation/routes";
import { DataUseScreen } from "./DataUseScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { LinkedDevicesScreen } from "./LinkedDevicesScreen";
import { applyPreferences } from "./preferences";
import { SettingsScreen } from "./SettingsScreen";

export type SettingsRoutes = {
  Settings: undefined;
  LinkedDevices: undefined;
  DataUse: undefined;
  DeleteAccount: undefined;
};

export const settingsFeature: Feature<keyof SettingsRoutes> = {
  screens: {
    Settings: { component: SettingsScreen, path: "settings" },
    LinkedDevices: { component: LinkedDevicesScreen },
    DataUse: { component: DataUseScreen },
    DeleteAccount: { component: DeleteAccountScreen },
  },
  start: applyPreferences,
};
