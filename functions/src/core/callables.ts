import { onCall, type CallableRequest, type CallableResponse } from "firebase-functions/https";
import { z } from "zod";
import { isSuspended, type Account } from "@domain/accounts/account";
import type { CallableContract } from "@domain/callable";
import { MINUTE_MS } from "@domain/time";
import { findAccount } from "./accounts";
import { enforceRateLimit, type RateLimit } from "./rateLimit";
import { createRefusal } from "./refusal";

const DEFAULT_RATE_LIMIT: RateLimit = { maxCount: 60, windowMs: MINUTE_MS };

export interface RequestContext {
  now: number;
  request: CallableRequest<unknown>;
  response: CallableResponse | undefined;
}

export interface CallerContext extends RequestContext {
  account: Account;
  deviceId: string;
}

type Handler<Contract extends CallableContract, Context> = (
  input: z.output<Contract["input"]>,
  context: Context,
) => Promise<z.input<Contract["output"]>>;

interface AccountCallableOptions {
  /** Defaults to 60 calls a minute for each account. */
  rateLimit?: RateLimit;
  /** Suspended accounts are refused unless this is true. */
  allowsSuspended?: boolean;
}

/** A callable that validates its input and needs no account. The handler limits its own rate. */
export function createPublicCallable<Contract extends CallableContract>(
  contract: Contract,
  handleRequest: Handler<Contract, RequestContext>,
) {
  return onCall((request: CallableRequest<unknown>, response) => {
    const parsed = z.safeParse<Contract["input"]>(contract.input, request.data);
    if (!parsed.success) {
      throw createRefusal("invalidInput", `${contract.name}: ${z.prettifyError(parsed.error)}`);
    }
    return handleRequest(parsed.data, { now: Date.now(), request, response });
  });
}

/** The device that `verifyCode` issued the request's token to. It may be pending or revoked. */
export function getTokenDevice({ auth }: CallableRequest<unknown>) {
  const deviceId: unknown = auth?.token.deviceId;
  if (!auth || typeof deviceId !== "string") {
    throw createRefusal("signedOut", "the request requires a token with a deviceId claim");
  }
  return { userId: auth.uid, deviceId };
}

/**
 * The guard of signed-in callables. A revoked device's ID token stays valid for up to an hour, so
 * it checks the token's `deviceId` claim against the account.
 */
export async function authorizeCaller(
  callableName: string,
  context: RequestContext,
  { rateLimit = DEFAULT_RATE_LIMIT, allowsSuspended = false }: AccountCallableOptions = {},
): Promise<CallerContext> {
  const { userId, deviceId } = getTokenDevice(context.request);
  const [account] = await Promise.all([
    findAccount(userId),
    enforceRateLimit(callableName, userId, rateLimit, context.now),
  ]);
  if (!account?.activeDeviceIds.includes(deviceId)) {
    throw createRefusal("signedOut", `deviceId ${deviceId} is not active`);
  }
  if (!allowsSuspended && isSuspended(account, context.now)) {
    throw createRefusal("suspended", `${callableName} is not allowed for a suspended account`);
  }
  return { ...context, account, deviceId };
}

/** A callable for signed-in devices. */
export function createAccountCallable<Contract extends CallableContract>(
  contract: Contract,
  handleRequest: Handler<Contract, CallerContext>,
  options?: AccountCallableOptions,
) {
  return createPublicCallable(contract, async (input, context) =>
    handleRequest(input, await authorizeCaller(contract.name, context, options)),
  );
}
