import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";

/** A problem with the machine. Scripts print its message as one line, without a stack. */
export class SetupError extends Error {}

export function findProgram(names: string[], advice: string): string {
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new SetupError(`${names[0]} was not found on PATH. ${advice}`);
  return path;
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    findProgram(
      ["chromium", "chromium-browser", "google-chrome"],
      "Install Chromium, or set CHROMIUM_PATH.",
    )
  );
}

export async function assertPortsFree(host: string, ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, "listening");
    } catch {
      throw new SetupError(`Port ${port} (${name}) is in use. Stop the program that holds it.`);
    }
    await once(server.close(), "close");
  }
}
