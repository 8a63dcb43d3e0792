import { execFileSync } from "node:child_process";
import { createBackendEnvironment } from "../backend/environment";
import { findChromium } from "../backend/prerequisites";
import { runScript } from "../backend/processGroup";
import { provideBackend } from "../backend/startBackend";
import { startMetro } from "../backend/startMetro";

const jestArguments = process.argv.slice(2);

runScript(async (group) => {
  const testPaths = execFileSync("jest", ["--listTests", ...jestArguments], { encoding: "utf8" });
  const needsPreview = testPaths.includes("/test/preview/");
  if (needsPreview) findChromium();

  const { portOffset, isReused } = await provideBackend(group);
  if (needsPreview && !isReused) await startMetro(group, portOffset);
  return group.runCommand({
    command: "jest",
    args: jestArguments,
    env: createBackendEnvironment(portOffset),
  });
});
