import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import type { BuildOptions } from "esbuild";
import functionsPackage from "../../functions/package.json";
import { getPorts, LOOPBACK_HOST } from "../ports";

/** Holds one backend's generated Firebase project, its uploads and its logs. */
export function getBackendDirectory(portOffset: number): string {
  return resolve("build", `backend-${portOffset}`);
}

/** Bundles a Functions entry point and copies the rules. The emulators reload both on a change. */
export function getBuildOptions(
  portOffset: number,
  functionsEntry = "dev/functions/index.ts",
): BuildOptions {
  return {
    entryPoints: [
      { in: functionsEntry, out: "functions/lib/index" },
      { in: "firestore.rules", out: "firestore" },
    ],
    outdir: getBackendDirectory(portOffset),
    loader: { ".rules": "copy" },
    bundle: true,
    platform: "node",
    target: "node20",
    external: Object.keys(functionsPackage.dependencies),
    // The emulator lists the Functions in a process that inherits no environment.
    define: { "process.env.PORT_OFFSET": JSON.stringify(String(portOffset)) },
    sourcemap: "inline",
  };
}

/** Replaces the backend's directory with an empty project. */
export function writeFirebaseProject(portOffset: number, host: string): void {
  const directory = getBackendDirectory(portOffset);
  const ports = getPorts(portOffset);
  const config = {
    firestore: { rules: "firestore.rules" },
    functions: { source: "functions", runtime: "nodejs22" },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      ui: { enabled: false },
    },
  };
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(join(directory, "functions"), { recursive: true });
  writeFileSync(join(directory, "firebase.json"), JSON.stringify(config));
  writeFileSync(join(directory, "functions/package.json"), JSON.stringify(functionsPackage));
}
