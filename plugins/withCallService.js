const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE_NAME = "com.asterinet.react.bgactions.RNBackgroundActionsTask";

/** Declares the Android foreground service that keeps a call's microphone on in the background. */
module.exports = function withCallService(config) {
  const configWithPermission = AndroidConfig.Permissions.withPermissions(config, [
    "android.permission.FOREGROUND_SERVICE_MICROPHONE",
  ]);
  return withAndroidManifest(configWithPermission, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $["android:name"] !== SERVICE_NAME),
      { $: { "android:name": SERVICE_NAME, "android:foregroundServiceType": "microphone" } },
    ];
    return manifestConfig;
  });
};
