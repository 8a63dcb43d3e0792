import { z } from "zod";
import { MINUTE_MS, DAY_MS } from "@domain/time";
import { createAccountCallable } from "../../functions/src/core/callables";
import { matchRefusal, runCallable } from "../support/clients";
import { createTestCampus, revokeTestDevice, suspendTestUser } from "../support/factories";

const echoContract = { name: "echo", input: z.string().max(10), output: z.string() };
const createEcho = (options) => createAccountCallable(echoContract, async (text) => text, options);

describe("createAccountCallable", () => {
  it("refuses a signed-out caller", async () => {
    await expect(runCallable(createEcho(), null, "hi")).rejects.toMatchObject(
      matchRefusal("signedOut"),
    );
  });

  it("refuses a token without a deviceId claim", async () => {
    const { maya } = await createTestCampus();

    await expect(
      runCallable(createEcho(), { ...maya, deviceId: undefined }, "hi"),
    ).rejects.toMatchObject(matchRefusal("signedOut"));
  });

  it("refuses a revoked device", async () => {
    const { maya } = await createTestCampus();
    await revokeTestDevice(maya);

    await expect(runCallable(createEcho(), maya, "hi")).rejects.toMatchObject(
      matchRefusal("signedOut"),
    );
  });

  it("refuses a suspended account", async () => {
    const { maya } = await createTestCampus();
    await suspendTestUser(maya);

    await expect(runCallable(createEcho(), maya, "hi")).rejects.toMatchObject(
      matchRefusal("suspended"),
    );
  });

  it("allows an account whose suspension has ended", async () => {
    const { maya } = await createTestCampus();
    await suspendTestUser(maya, Date.now() - MINUTE_MS);

    expect(await runCallable(createEcho(), maya, "hi")).toBe("hi");
  });

  it("refuses a call past the rate limit", async () => {
    const { maya } = await createTestCampus();
    const echo = createEcho({ rateLimit: { maxCount: 1, windowMs: 1000 * DAY_MS } });
    await runCallable(echo, maya, "hi");

    await expect(runCallable(echo, maya, "hi")).rejects.toMatchObject(matchRefusal("rateLimited"));
  });
});
