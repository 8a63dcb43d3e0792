import { networkInterfaces } from "node:os";
import { join, relative } from "node:path";
import { context } from "esbuild";
import { getBackendDirectory, getBuildOptions } from "../backend/buildBackend";
import { createBackendEnvironment } from "../backend/environment";
import { assertPortsFree, SetupError } from "../backend/prerequisites";
import { runScript } from "../backend/processGroup";
import { seedBackend, startBackend } from "../backend/startBackend";
import { startMetro } from "../backend/startMetro";
import { BASE_PORTS, LOOPBACK_HOST } from "../ports";

const PORT_OFFSET = 0;
const LOG_DIRECTORY = getBackendDirectory(PORT_OFFSET);

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!lanInterface)
    throw new SetupError("This computer has no network address. Join the phone's Wi-Fi.");
  return lanInterface.address;
}

function printInstructions(lanAddress: string | undefined): void {
  const { metro, inbox, auth, firestore, functions, standIns } = BASE_PORTS;
  const forwardedPorts = [metro, auth, firestore, functions, standIns].join(" ");
  const phoneInstructions = lanAddress
    ? `  Phone             open exp://${lanAddress}:${metro} in Expo Go (SDK 57)`
    : `  iOS Simulator     xcrun simctl openurl booted exp://${LOOPBACK_HOST}:${metro}
  Android, by USB   for port in ${forwardedPorts}; do adb reverse tcp:$port tcp:$port; done
                    then open exp://${LOOPBACK_HOST}:${metro} in Expo Go (SDK 57)
  Phone, by Wi-Fi   run npm run dev:lan instead`;
  console.log(`
Quadside is running.

${phoneInstructions}
  Browser preview   http://${LOOPBACK_HOST}:${metro}
  Mail inbox        http://${LOOPBACK_HOST}:${inbox}
  Logs              ${relative(".", LOG_DIRECTORY)}

Tap a test login, or sign in with any address at northfield.example or lakeside.example.
Press Ctrl-C to stop.`);
}

runScript(async (group) => {
  const lanAddress = process.argv.includes("--lan") ? findLanAddress() : undefined;
  await assertPortsFree(LOOPBACK_HOST, BASE_PORTS);

  console.log("Starting the emulators…");
  await startBackend(group, { portOffset: PORT_OFFSET, host: lanAddress && "0.0.0.0" });
  console.log("Seeding the demo campus…");
  await Promise.all([seedBackend(group, PORT_OFFSET), startMetro(group, PORT_OFFSET, lanAddress)]);

  const env = createBackendEnvironment(PORT_OFFSET);
  const startWorker = (name: string, script: string) =>
    group.startServer({
      command: "tsx",
      args: [script],
      env,
      logPath: join(LOG_DIRECTORY, `${name}.log`),
      readyPattern: /started/,
    });
  await Promise.all([
    startWorker("scheduler", "dev/backend/runScheduledFunctions.ts"),
    startWorker("classmate", "dev/classmate/runClassmate.ts"),
  ]);

  const builder = await context({
    ...getBuildOptions(PORT_OFFSET),
    logLevel: "warning",
  });
  group.onStop(() => builder.dispose());
  await builder.watch();

  printInstructions(lanAddress);
  // Runs until a signal or a server's exit stops the group.
  return new Promise(() => {});
});
