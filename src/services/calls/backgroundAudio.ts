import { Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import { i18n } from "@/locales/i18n";

/**
 * Keeps the microphone and the heartbeat's timer running while the app is in the background.
 * Android needs a foreground service for both. On iOS the `audio` background mode is enough.
 * Resolves to the function that ends it.
 */
export async function startBackgroundAudio(): Promise<() => void> {
  if (Platform.OS !== "android") return () => {};
  // The service lasts until its task resolves or `stop` is called.
  await BackgroundService.start(() => new Promise(() => {}), {
    taskName: "call",
    taskTitle: i18n.t("calls:ongoing"),
    taskDesc: i18n.t("calls:returnToCall"),
    taskIcon: { name: "notification_icon", type: "drawable" },
    foregroundServiceType: ["microphone"],
  });
  return () => void BackgroundService.stop();
}
