import type { University } from "@domain/accounts/university";
import type { Identity } from "@/services/session/identity";
import { createTestIdentity } from "../../dev/accounts/testLogin";
import { createDevFunctionServices } from "../../dev/functions/services";
import { createAuthFunctions } from "../../functions/src/auth";
import { issueCode } from "../../functions/src/auth/signInCodes";
import { runCallable } from "./clients";
import { createTestDevice, createTestId, type TestUser } from "./factories";

const services = createDevFunctionServices();

/** For `runCallable`. They send real mail to the backend's inbox. */
export const authFunctions = createAuthFunctions(services);

export function createTestEmail(university: University): string {
  return `${createTestId()}@${university.emailDomains[0]}`;
}

export function createWrongCode(code: string): string {
  return code === "000000" ? "111111" : "000000";
}

/** A valid code for `email`, without a mail. */
export function issueTestCode(email: string, now = Date.now()): Promise<string> {
  return issueCode({ email, secret: services.signInSecret, now });
}

/** A device that has passed `verifyCode` and has not called `registerDevice`. */
export async function createPendingTestDevice(email: string): Promise<Identity> {
  const code = await issueTestCode(email);
  const grant = await runCallable(authFunctions.verifyCode, null, { email, code });
  const { userId, universityId, deviceId } = grant;
  return createTestIdentity({ userId, universityId, deviceId, email, linkedAt: Date.now() });
}

export function registerTestDevice(device: Identity, replacedDeviceId: string | null = null) {
  const input = { publicKey: device.publicKey, name: "iPhone 17", replacedDeviceId };
  return runCallable(authFunctions.registerDevice, device, input);
}

/** Signs in through the Functions. A new address gives an account that is not onboarded. */
export async function signInTestDevice(email: string): Promise<Identity> {
  const device = await createPendingTestDevice(email);
  await registerTestDevice(device);
  return device;
}

export function createTestDevices(user: TestUser, deviceCount: number): Promise<TestUser[]> {
  return Promise.all(Array.from({ length: deviceCount }, () => createTestDevice(user)));
}
