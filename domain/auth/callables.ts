import { z } from "zod";
import { deviceNameSchema, deviceSchema, publicKeySchema } from "../accounts/device";
import { languageSchema } from "../accounts/user";
import { defineCallable } from "../callable";
import { idSchema } from "../schemas";
import { codeSchema, emailSchema } from "./signIn";

/** Refusals: `unsupported`, `locked`. */
export const requestCodeContract = defineCallable({
  name: "requestCode",
  input: z.object({ email: emailSchema, language: languageSchema.default("en") }),
  output: z.null(),
});

/** Refusals: `unsupported`, `locked`, `wrongCode`, `codeExpired`. */
export const verifyCodeContract = defineCallable({
  name: "verifyCode",
  input: z.object({ email: emailSchema, code: codeSchema }),
  output: z.object({
    /** A custom token with `deviceId` as a claim. It opens nothing until `registerDevice` succeeds. */
    token: z.string(),
    userId: idSchema,
    universityId: idSchema,
    deviceId: idSchema,
    needsOnboarding: z.boolean(),
  }),
});
export type SignInGrant = z.infer<typeof verifyCodeContract.output>;

/** Refusal: `signInExpired`. Repeating a successful call gives the same result. */
export const registerDeviceContract = defineCallable({
  name: "registerDevice",
  input: z.object({
    publicKey: publicKeySchema,
    name: deviceNameSchema,
    /**
     * The device to sign out: one chosen after a `limitReached` result, or this phone's earlier one.
     * An id that is not an active device of the account is ignored.
     */
    replacedDeviceId: idSchema.nullable().default(null),
  }),
  output: z.discriminatedUnion("status", [
    z.object({ status: z.literal("linked"), linkedAt: z.number() }),
    z.object({ status: z.literal("limitReached"), devices: z.array(deviceSchema) }),
  ]),
});

export const revokeDeviceContract = defineCallable({
  name: "revokeDevice",
  input: z.object({ deviceId: idSchema }),
  output: z.null(),
});

export const updateLastSeenContract = defineCallable({
  name: "updateLastSeen",
  input: z.strictObject({}),
  output: z.null(),
});
