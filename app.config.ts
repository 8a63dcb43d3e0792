import type { ExpoConfig } from "expo/config";

const APP_IDENTIFIER = process.env.APP_IDENTIFIER || "app.quadside";

// Expo evaluates this file without the app's modules, so these repeat src/styles/colors.ts.
const VIOLET = "#6236F5";
const DARK_BACKGROUND = "#141312";

const cameraPermission = "Quadside uses the camera for photos, videos and video calls.";
const microphonePermission = "Quadside uses the microphone for voice notes, videos and calls.";

const config: ExpoConfig = {
  name: "Quadside",
  slug: "quadside",
  scheme: "quadside",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  // iOS shows these in its permission prompts. The English texts are in `plugins`.
  locales: { es: "./assets/locales/es.json", fr: "./assets/locales/fr.json" },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    // A call's audio continues when the app leaves the screen.
    infoPlist: { UIBackgroundModes: ["audio"] },
  },
  android: {
    package: APP_IDENTIFIER,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // Keys and cache belong to this device, and a restored copy would be unreadable.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: VIOLET,
    },
    // Libraries declare these, and the app uses none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 180,
        backgroundColor: VIOLET,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "es", "fr"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: VIOLET,
        sounds: ["./assets/sounds/ringtone.wav"],
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Quadside shares the photos and videos that you pick.",
        cameraPermission,
        microphonePermission,
      },
    ],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Quadside uses your location to show plans near you.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-calendar",
      {
        calendarPermission: "Quadside adds the plans that you choose to your calendar.",
        remindersPermission: false,
      },
    ],
    ["@config-plugins/react-native-webrtc", { cameraPermission, microphonePermission }],
    "./plugins/withCallService",
  ],
};

export default config;
