import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, openSync, readFileSync } from "node:fs";
import { dirname } from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { SetupError } from "./prerequisites";

const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;
const INTERRUPTED_EXIT_CODE = 130;

interface ProcessOptions {
  command: string;
  args: string[];
  env?: Record<string, string>;
  cwd?: string;
}

interface ServerOptions extends ProcessOptions {
  logPath: string;
  /** The server is ready when its log matches this. */
  readyPattern: RegExp;
}

/** The child processes and other resources of one script. */
export interface ProcessGroup {
  startServer(options: ServerOptions): Promise<void>;
  /** Runs a command with this script's output, and resolves to its exit code. */
  runCommand(options: ProcessOptions): Promise<number>;
  onStop(cleanup: () => unknown): void;
  stop(): Promise<unknown>;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill("SIGTERM");
  await once(child, "exit");
}

async function waitUntilReady(
  child: ChildProcess,
  { command, logPath, readyPattern }: ServerOptions,
) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!readyPattern.test(readFileSync(logPath, "utf8"))) {
    if (!isRunning(child) || Date.now() > deadline) {
      throw new SetupError(`${command} did not start. Its output is in ${logPath}.`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}

/** `onServerExit` is called when a server that had started exits before the group is stopped. */
export function createProcessGroup(onServerExit: (error: SetupError) => void): ProcessGroup {
  const cleanups: (() => unknown)[] = [];
  let stopping: Promise<unknown> | undefined;

  function startProcess({ command, args, env, cwd }: ProcessOptions, output: number | "inherit") {
    if (stopping)
      throw new SetupError(`${command} was not started, because the script is stopping.`);
    const child = spawn(command, args, {
      cwd,
      env: { ...process.env, ...env },
      stdio: ["ignore", output, output],
    });
    cleanups.push(() => stopProcess(child));
    return child;
  }

  return {
    onStop: (cleanup) => void cleanups.push(cleanup),
    stop: () => (stopping ??= Promise.allSettled(cleanups.map(async (cleanup) => cleanup()))),
    async runCommand(options) {
      const [exitCode] = await once(startProcess(options, "inherit"), "exit");
      return exitCode ?? 1;
    },
    async startServer(options) {
      const { command, logPath } = options;
      mkdirSync(dirname(logPath), { recursive: true });
      const child = startProcess(options, openSync(logPath, "w"));
      await waitUntilReady(child, options);
      child.once("exit", () => {
        if (!stopping)
          onServerExit(new SetupError(`${command} stopped. Its output is in ${logPath}.`));
      });
    },
  };
}

/** Runs a script's `main`, then stops everything that it started, also on Ctrl-C or an error. */
export function runScript(main: (group: ProcessGroup) => Promise<number>): void {
  const group = createProcessGroup((error) => void exitScript(1, error));
  let isExiting = false;

  async function exitScript(exitCode: number, error?: unknown): Promise<void> {
    if (isExiting) return;
    isExiting = true;
    if (error) console.error(error instanceof SetupError ? error.message : error);
    await group.stop();
    process.exit(exitCode);
  }

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => void exitScript(INTERRUPTED_EXIT_CODE));
  }
  main(group).then(exitScript, (error: unknown) => exitScript(1, error));
}
