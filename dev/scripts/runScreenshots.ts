import { parseArgs } from "node:util";
import { createBackendEnvironment } from "../backend/environment";
import { findChromium } from "../backend/prerequisites";
import { runScript } from "../backend/processGroup";
import { provideBackends, seedBackend } from "../backend/startBackend";
import { startMetro } from "../backend/startMetro";

const captureArguments = process.argv.slice(2);
const options = { variant: { type: "string" } } as const;

runScript(async (group) => {
  findChromium();
  // Scenes change the seeded campus while they play, so each shard needs a backend of its own.
  const hasPattern = parseArgs({ options, allowPositionals: true }).positionals.length > 0;
  const { portOffsets, isReused } = await provideBackends(group, hasPattern ? 1 : Infinity);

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
