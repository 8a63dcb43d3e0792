import type { FunctionServices } from "../FunctionServices";
import { registerDevice, revokeDevice, updateLastSeen } from "./devices";
import { checkHandle, claimHandle } from "./handles";
import { createRequestCode, createVerifyCode } from "./signIn";

export function createAuthFunctions(services: FunctionServices) {
  return {
    requestCode: createRequestCode(services),
    verifyCode: createVerifyCode(services),
    registerDevice,
    revokeDevice,
    updateLastSeen,
    checkHandle,
    claimHandle,
  };
}
