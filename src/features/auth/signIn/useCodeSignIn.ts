import { useState } from "react";
import type { Device } from "@domain/accounts/device";
import { CODE_LENGTH } from "@domain/auth/signIn";
import { useServices, useSessionController } from "@/hooks/contexts";
import { useAction } from "@/hooks/useAction";
import { getDeviceName } from "./deviceName";
import { createSignInAttempt } from "./signInAttempt";

/** The state of code entry. The last digit submits the code. */
export function useCodeSignIn(email: string) {
  const services = useServices();
  const controller = useSessionController();
  const [attempt] = useState(() => createSignInAttempt(services, email, getDeviceName()));
  const [code, setCode] = useState("");
  const [linkedDevices, setLinkedDevices] = useState<Device[] | null>(null);
  const [failureReason, setFailureReason] = useState<string | null>(null);

  function handleFailure(reason: string): void {
    setFailureReason(reason);
    if (reason === "offline") return;
    setCode("");
    setLinkedDevices(null);
  }

  const submission = useAction(async (submittedCode: string, replacedDeviceId: string | null) => {
    setFailureReason(null);
    const result = await attempt.submit(submittedCode, replacedDeviceId);
    if (result.status === "limitReached") setLinkedDevices(result.devices);
    else await controller.startSession(result.identity);
  }, handleFailure);

  return {
    code,
    /** Not null when the account is at its device limit: one of these must be replaced. */
    linkedDevices,
    failureReason,
    isPending: submission.isPending,
    changeCode(nextCode: string) {
      if (submission.isPending || nextCode === code) return;
      setCode(nextCode);
      setFailureReason(null);
      if (nextCode.length === CODE_LENGTH) submission.run(nextCode, null);
    },
    clearCode() {
      setCode("");
      setFailureReason(null);
    },
    retry: () => submission.run(code, null),
    replaceDevice: (deviceId: string) => submission.run(code, deviceId),
  };
}
