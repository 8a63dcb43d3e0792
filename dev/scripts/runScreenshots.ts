import { availableParallelism } from "node:os";
import { createBackendEnvironment } from "../backend/environment";
import { findChromium } from "../backend/prerequisites";
import { runScript } from "../backend/processGroup";
import { provideBackends, seedBackend } from "../backend/startBackend";
import { startMetro } from "../backend/startMetro";

const MAX_SHARD_COUNT = 4;

const captureArguments = process.argv.slice(2);

runScript(async (group) => {
  findChromium();
  // Scenes change the seeded campus while they play, so each shard needs a backend of its own.
  const hasPattern = captureArguments.length > 0;
  const shardCount = hasPattern ? 1 : Math.min(availableParallelism(), MAX_SHARD_COUNT);
  const { portOffsets, isReused } = await provideBackends(group, shardCount);

  async function captureShard(portOffset: number, shardIndex: number): Promise<number> {
    if (!isReused)
      await Promise.all([seedBackend(group, portOffset), startMetro(group, portOffset)]);
    return group.runCommand({
      command: "tsx",
      args: [
        "dev/screenshots/captureScenes.ts",
        ...captureArguments,
        `--shard-index=${shardIndex}`,
        `--shard-count=${portOffsets.length}`,
      ],
      env: createBackendEnvironment(portOffset),
    });
  }

  return Math.max(...(await Promise.all(portOffsets.map(captureShard))));
});
