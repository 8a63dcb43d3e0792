import { useEffect } from "react";
import { useToast } from "@/components/ui/Toast";
import { useSession } from "@/hooks/contexts";
import { describeFailure } from "@/locales/describeFailure";
import { getRemoteAccount } from "@/services/session/sharedDocuments";
import { isOwnRevocation } from "./ownRevocation";

/** Says why Welcome appears when another device signs this one out or deletes the account. */
export function RemoteSignOutToast() {
  const session = useSession();
  const showToast = useToast();

  useEffect(
    () =>
      getRemoteAccount(session, session.userId).store.subscribe(({ value }) => {
        if (value === null && !isOwnRevocation(session)) showToast(describeFailure("signedOut"));
      }),
    [session, showToast],
  );
  return null;
}
