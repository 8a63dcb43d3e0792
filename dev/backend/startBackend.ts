import { readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { build } from "esbuild";
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from "../ports";
import { getBackendDirectory, getBuildOptions, writeFirebaseProject } from "./buildBackend";
import { createBackendEnvironment } from "./environment";
import { assertPortsFree, findProgram, SetupError } from "./prerequisites";
import type { ProcessGroup } from "./processGroup";

const FIRST_PORT_OFFSET = 10_000;
const PORT_OFFSET_STEP = 1000;
const MAX_BACKEND_COUNT = 4;

/** Starts `emulatorNames` on the project that `writeFirebaseProject` and the build have written. */
export async function startEmulators(
  group: ProcessGroup,
  portOffset: number,
  emulatorNames: string[],
  env: Record<string, string>,
): Promise<void> {
  const directory = getBackendDirectory(portOffset);
  const logPath = join(directory, "emulators.log");
  await group.startServer({
    command: "firebase",
    args: [
      "emulators:start",
      `--only=${emulatorNames}`,
      `--project=${PROJECT_ID}`,
      // One process then serves every Function. The default is one for each, with a cold start.
      `--inspect-functions=${getPorts(portOffset).inspector}`,
    ],
    cwd: directory,
    env: { ...env, TMPDIR: directory, FUNCTIONS_DISCOVERY_TIMEOUT: "120" },
    logPath,
    readyPattern: /All emulators ready/,
  });
  if (readFileSync(logPath, "utf8").includes("Failed to load function")) {
    throw new SetupError(`The Functions did not load. The cause is in ${logPath}.`);
  }
}

/**
 * Starts the Auth, Firestore and Functions emulators, maildev and the stand-in server, all empty.
 * The servers that a phone needs bind to `host`; the others always bind to loopback.
 */
export async function startBackend(
  group: ProcessGroup,
  { portOffset, host = LOOPBACK_HOST }: { portOffset: number; host?: string },
): Promise<void> {
  findProgram(["java"], "Install Java 17 or later for the Firestore emulator.");
  findProgram(["firebase"], "Install the Firebase CLI: npm install --global firebase-tools@14");
  const { metro: _metroPort, ...ports } = getPorts(portOffset);
  await assertPortsFree(host, ports);

  const directory = getBackendDirectory(portOffset);
  const env = createBackendEnvironment(portOffset);
  writeFirebaseProject(portOffset, host);
  await build(getBuildOptions(portOffset));

  await Promise.all([
    startEmulators(group, portOffset, ["auth", "firestore", "functions"], env),
    group.startServer({
      command: "maildev",
      args: [
        `--smtp=${ports.smtp}`,
        `--web=${ports.inbox}`,
        `--ip=${LOOPBACK_HOST}`,
        `--web-ip=${LOOPBACK_HOST}`,
      ],
      env: { TMPDIR: directory },
      logPath: join(directory, "maildev.log"),
      readyPattern: new RegExp(`:${ports.inbox}`),
    }),
    group.startServer({
      command: "tsx",
      args: ["dev/backend/standInServer.ts", host, directory],
      env,
      logPath: join(directory, "standIns.log"),
      readyPattern: /listening/,
    }),
  ]);
}

/**
 * Starts a backend for each of `jobCount` parallel jobs, as far as the cores allow, on ports of its
 * own. If `PORT_OFFSET` names a running backend, that is the only one.
 */
export async function provideBackends(
  group: ProcessGroup,
  jobCount = 1,
): Promise<{ portOffsets: [number, ...number[]]; isReused: boolean }> {
  const runningOffset = process.env.PORT_OFFSET;
  if (runningOffset !== undefined) return { portOffsets: [Number(runningOffset)], isReused: true };

  const backendCount = Math.min(jobCount, availableParallelism(), MAX_BACKEND_COUNT);
  const portOffsets: [number, ...number[]] = [FIRST_PORT_OFFSET];
  while (portOffsets.length < backendCount)
    portOffsets.push(FIRST_PORT_OFFSET + portOffsets.length * PORT_OFFSET_STEP);
  console.log("Starting the emulators…");
  await Promise.all(portOffsets.map((portOffset) => startBackend(group, { portOffset })));
  return { portOffsets, isReused: false };
}

export async function seedBackend(group: ProcessGroup, portOffset: number): Promise<void> {
  const env = createBackendEnvironment(portOffset);
  const exitCode = await group.runCommand({
    command: "tsx",
    args: ["dev/seed/seedCampus.ts"],
    env,
  });
  if (exitCode !== 0) throw new Error(`the seed exited with code ${exitCode}`);
}
