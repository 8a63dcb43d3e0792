import { setTimeout as delay } from "node:timers/promises";
import { z } from "zod";
import { PROJECT_ID } from "../ports";
import { getBackendAddress } from "./environment";

// The emulator never fires a schedule. It runs a scheduled Function when its address gets a POST.

const RUN_INTERVAL_MS = 30_000;

const backendsSchema = z.object({
  backends: z.array(
    z.object({
      functionTriggers: z.array(z.object({ name: z.string(), schedule: z.unknown().optional() })),
    }),
  ),
});

async function runScheduledFunctions(origin: string): Promise<void> {
  const { backends } = backendsSchema.parse(await (await fetch(`${origin}/backends`)).json());
  for (const { name, schedule } of backends.flatMap((backend) => backend.functionTriggers)) {
    if (schedule) await fetch(`${origin}/${PROJECT_ID}/us-central1/${name}-0`, { method: "POST" });
  }
}

async function runScheduler(): Promise<never> {
  const { host, ports } = getBackendAddress();
  console.log("scheduler started");
  for (;;) {
    await runScheduledFunctions(`http://${host}:${ports.functions}`).catch(console.error);
    await delay(RUN_INTERVAL_MS);
  }
}

void runScheduler();
