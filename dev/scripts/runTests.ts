import { execFileSync } from "node:child_process";
import { listMissingIndexes } from "../backend/checkIndexes";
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
  const exitCode = await group.runCommand({
    command: "jest",
    args: jestArguments,
    env: createBackendEnvironment(portOffset),
  });

  const missingIndexes = await listMissingIndexes(portOffset);
  if (missingIndexes.length === 0) return exitCode;
  console.error(
    `The tests ran queries that firestore.indexes.json has no index for:\n${missingIndexes.join("\n")}`,
  );
  return 1;
});
