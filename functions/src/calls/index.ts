import {
  answerCallContract,
  declineCallContract,
  leaveCallContract,
  refreshCallContract,
  startCallContract,
  type Admission,
} from "@domain/calls/callables";
import { MINUTE_MS } from "@domain/time";
import { createAccountCallable, type CallerContext } from "../core/callables";
import { createScheduledJob } from "../core/scheduledJobs";
import type { FunctionServices } from "../FunctionServices";
import { closeTimedOutCalls } from "./closeTimedOutCalls";
import { answerCall, declineCall, leaveCall, refreshCall, type Join } from "./participation";
import { startCall } from "./startCall";

export function createCallsFunctions(services: FunctionServices) {
  /** With no ICE servers, only phones that can reach each other directly connect. */
  function createAdmission(join: Join, { account, now }: CallerContext): Admission {
    const iceServers = services.iceServerProvider?.createIceServers(account.id, now) ?? [];
    return { ...join, iceServers };
  }

  return {
    startCall: createAccountCallable(
      startCallContract,
      async (input, context) => createAdmission(await startCall(input, context), context),
      { rateLimit: { maxCount: 10, windowMs: MINUTE_MS } },
    ),
    answerCall: createAccountCallable(answerCallContract, async ({ callId }, context) =>
      createAdmission(await answerCall(callId, context), context),
    ),
    declineCall: createAccountCallable(
      declineCallContract,
      ({ callId }, context) => declineCall(callId, context).then(() => null),
      { allowsSuspended: true },
    ),
    leaveCall: createAccountCallable(
      leaveCallContract,
      (join, context) => leaveCall(join, context).then(() => null),
      { allowsSuspended: true },
    ),
    refreshCall: createAccountCallable(refreshCallContract, async ({ callId }, context) => {
      const { ringDeadline } = await refreshCall(callId, context);
      return { ringRemainingMs: Math.max(0, ringDeadline - context.now) };
    }),
    closeTimedOutCalls: createScheduledJob("every 1 minutes", closeTimedOutCalls),
  };
}
