import { isSuspended, type Account } from "@domain/accounts/account";
import type { University } from "@domain/accounts/university";
import { MINUTE_MS } from "@domain/time";
import { getRemoteAccount, getRemoteUniversity } from "@/services/session/sharedDocuments";
import { useSession } from "./contexts";
import { useNow } from "./useNow";
import { useRemoteValue } from "./useRemoteValue";

/** The signed-in account, or undefined while it loads. */
export function useAccount(): Account | undefined {
  const session = useSession();
  return useRemoteValue(getRemoteAccount(session, session.userId)).value ?? undefined;
}

export function useIsSuspended(): boolean {
  const account = useAccount();
  const now = useNow(MINUTE_MS);
  return account !== undefined && isSuspended(account, now);
}

/** The signed-in user's university, or undefined while it loads. */
export function useUniversity(): University | undefined {
  const session = useSession();
  return useRemoteValue(getRemoteUniversity(session, session.universityId)).value ?? undefined;
}
