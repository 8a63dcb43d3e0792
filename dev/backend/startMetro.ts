import { join } from "node:path";
import { getPorts, LOOPBACK_HOST } from "../ports";
import { getBackendDirectory } from "./buildBackend";
import { assertPortsFree } from "./prerequisites";
import type { ProcessGroup } from "./processGroup";

/** Serves the dev entry to phones and to the browser preview. */
export async function startMetro(
  group: ProcessGroup,
  portOffset: number,
  lanAddress?: string,
): Promise<void> {
  const { metro } = getPorts(portOffset);
  await assertPortsFree(LOOPBACK_HOST, { metro });
  await group.startServer({
    command: "expo",
    args: ["start", "dev", "--go", `--port=${metro}`, lanAddress ? "--lan" : "--localhost"],
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress ?? LOOPBACK_HOST,
      // Expo binds to "localhost", which Node may resolve to ::1 only.
      NODE_OPTIONS: "--dns-result-order=ipv4first",
    },
    logPath: join(getBackendDirectory(portOffset), "metro.log"),
    readyPattern: /Waiting on/,
  });
}
