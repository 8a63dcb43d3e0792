import { execFileSync } from "node:child_process";
import { listMissingIndexes } from "../backend/checkIndexes";
import { createBackendEnvironment } from "../backend/environment";
import { findChromium } from "../backend/prerequisites";
import { runScript } from "../backend/processGroup";
import { provideBackends } from "../backend/startBackend";
import { startMetro } from "../backend/startMetro";

const jestArguments = process.argv.slice(2);

runScript(async (group) => {
  const testPaths = execFileSync("jest", [...jestArguments, "--listTests"], { encoding: "utf8" })
    .trim()
    .split("\n");
  const needsPreview = testPaths.some((path) => path.includes("/test/preview/"));
  if (needsPreview) findChromium();

  // A backend runs one Function at a time, so workers that shared one would wait for each other's
  // triggers. Each gets a backend of its own, in test/support/jest/environment.js.
  const { portOffsets, isReused } = await provideBackends(group, testPaths.length);
  if (needsPreview && !isReused) await startMetro(group, portOffsets[0]);
  const exitCode = await group.runCommand({
    command: "jest",
    args: [...jestArguments, `--maxWorkers=${portOffsets.length}`],
    env: { WORKER_ENVIRONMENTS: JSON.stringify(portOffsets.map(createBackendEnvironment)) },
  });

  const missingIndexes = new Set((await Promise.all(portOffsets.map(listMissingIndexes))).flat());
  if (missingIndexes.size === 0) return exitCode;
  console.error("The tests ran queries that firestore.indexes.json has no index for:");
  console.error([...missingIndexes].join("\n"));
  return 1;
});
