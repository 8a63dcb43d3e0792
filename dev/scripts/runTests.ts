import { execFileSync } from "node:child_process";
import { listMissingIndexes } from "../backend/checkIndexes";
import { createBackendEnvironment } from "../backend/environment";
import { findChromium } from "../backend/prerequisites";
import { runScript, type ProcessGroup } from "../backend/processGroup";
import { provideBackends, startBackend } from "../backend/startBackend";
import { startMetro } from "../backend/startMetro";

const PREVIEW_PORT_OFFSET = 15_000;

const jestArguments = process.argv.slice(2);

/** Metro serves the preview for one backend, and any worker may run the preview's test. */
async function startPreview(group: ProcessGroup): Promise<number> {
  await startBackend(group, { portOffset: PREVIEW_PORT_OFFSET });
  await startMetro(group, PREVIEW_PORT_OFFSET);
  return PREVIEW_PORT_OFFSET;
}

runScript(async (group) => {
  const testPaths = execFileSync("jest", [...jestArguments, "--listTests"], { encoding: "utf8" })
    .trim()
    .split("\n");
  const needsPreview = testPaths.some((path) => path.includes("/test/preview/"));
  if (needsPreview) findChromium();

  // A backend runs one Function at a time, so workers that shared one would wait for each other's
  // triggers. Each gets a backend of its own, in test/support/jest/environment.js.
  const { portOffsets, isReused } = await provideBackends(group, testPaths.length);
  const previewOffset = needsPreview && !isReused ? await startPreview(group) : portOffsets[0];
  const exitCode = await group.runCommand({
    command: "jest",
    args: [...jestArguments, `--maxWorkers=${portOffsets.length}`],
    env: {
      WORKER_ENVIRONMENTS: JSON.stringify(portOffsets.map(createBackendEnvironment)),
      PREVIEW_ENVIRONMENT: JSON.stringify(createBackendEnvironment(previewOffset)),
    },
  });

  const indexLists = await Promise.all([...portOffsets, previewOffset].map(listMissingIndexes));
  const missingIndexes = new Set(indexLists.flat());
  if (missingIndexes.size === 0) return exitCode;
  console.error("The tests ran queries that firestore.indexes.json has no index for:");
  console.error([...missingIndexes].join("\n"));
  return 1;
});
