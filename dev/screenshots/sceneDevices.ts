import { DAY_MS, HOUR_MS } from "@domain/time";
import { createTestIdentity } from "../accounts/testLogin";
import { writeDevice } from "../accounts/writeUser";
import { getSeededIdentity } from "../seed/students";

const DEVICES = [
  { name: "iPad Air", idleMs: 2 * HOUR_MS },
  { name: "iPhone 15", idleMs: DAY_MS },
  { name: "Galaxy Tab S9", idleMs: 12 * DAY_MS },
  { name: "Galaxy S21", idleMs: 1200 * DAY_MS },
];

/** Brings a seeded user to the device limit. Repeating it changes only the times. */
export async function linkSceneDevices(handle: string): Promise<void> {
  for (const [index, { name, idleMs }] of DEVICES.entries()) {
    const device = { deviceId: `${handle}-device-${index}`, linkedAt: Date.now() - idleMs };
    await writeDevice(createTestIdentity({ ...getSeededIdentity(handle), ...device }), name);
  }
}
