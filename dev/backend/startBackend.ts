import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from "../ports";
import { getBackendDirectory, getBuildOptions, writeFirebaseProject } from "./buildBackend";
import { createBackendEnvironment } from "./environment";
import { assertPortsFree, findProgram, SetupError } from "./prerequisites";
import type { ProcessGroup } from "./processGroup";

export const DEV_FUNCTIONS_ENTRY = "dev/functions/index.ts";
const ISOLATED_PORT_OFFSET = 10_000;

interface BackendOptions {
  portOffset: number;
  /** The address that the servers which a phone needs bind to. */
  host?: string;
  functionsEntry?: string;
  env?: Record<string, string>;
}

/** Starts the Auth, Firestore and Functions emulators, maildev and the stand-in server, all empty. */
export async function startBackend(
  group: ProcessGroup,
  {
    portOffset,
    host = LOOPBACK_HOST,
    functionsEntry = DEV_FUNCTIONS_ENTRY,
    env: extraEnv,
  }: BackendOptions,
): Promise<void> {
  findProgram(["java"], "Install Java 17 or later for the Firestore emulator.");
  findProgram(["firebase"], "Install the Firebase CLI: npm install --global firebase-tools@14");
  const { metro: _metroPort, ...ports } = getPorts(portOffset);
  await assertPortsFree(host, ports);

  const directory = getBackendDirectory(portOffset);
  const env = { ...createBackendEnvironment(portOffset), ...extraEnv };
  const emulatorLogPath = join(directory, "emulators.log");
  rmSync(directory, { recursive: true, force: true });
  writeFirebaseProject(portOffset, host);
  await build(getBuildOptions(portOffset, functionsEntry));

  await Promise.all([
    group.startServer({
      command: "firebase",
      args: [
        "emulators:start",
        "--only=auth,firestore,functions",
        `--project=${PROJECT_ID}`,
        // One process then serves every Function. The default is one process for each, with a cold start.
        `--inspect-functions=${ports.inspector}`,
      ],
      cwd: directory,
      env: { ...env, TMPDIR: directory, FUNCTIONS_DISCOVERY_TIMEOUT: "120" },
      logPath: emulatorLogPath,
      readyPattern: /All emulators ready/,
    }),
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
  if (readFileSync(emulatorLogPath, "utf8").includes("Failed to load function")) {
    throw new SetupError(`The Functions did not load. The cause is in ${emulatorLogPath}.`);
  }
}

/** Starts a backend on ports of its own, unless `PORT_OFFSET` names one that is already running. */
export async function provideBackend(
  group: ProcessGroup,
): Promise<{ portOffset: number; isReused: boolean }> {
  const runningOffset = process.env.PORT_OFFSET;
  if (runningOffset !== undefined) return { portOffset: Number(runningOffset), isReused: true };
  console.log("Starting the emulators…");
  await startBackend(group, { portOffset: ISOLATED_PORT_OFFSET });
  return { portOffset: ISOLATED_PORT_OFFSET, isReused: false };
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
