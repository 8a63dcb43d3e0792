import { createBackendEnvironment } from "../backend/environment";
import { findChromium } from "../backend/prerequisites";
import { runScript } from "../backend/processGroup";
import { provideBackends, seedBackend } from "../backend/startBackend";
import { startMetro } from "../backend/startMetro";

runScript(async (group) => {
  findChromium();
  const {
    portOffsets: [portOffset],
    isReused,
  } = await provideBackends(group);
  if (!isReused) await Promise.all([seedBackend(group, portOffset), startMetro(group, portOffset)]);
  return group.runCommand({
    command: "tsx",
    args: ["dev/screenshots/captureScenes.ts", ...process.argv.slice(2)],
    env: createBackendEnvironment(portOffset),
  });
});
