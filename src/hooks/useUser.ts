import { useTranslation } from "react-i18next";
import type { User } from "@domain/accounts/user";
import { getRemoteUser } from "@/services/session/sharedDocuments";
import { useSession } from "./contexts";
import { useRemoteValue } from "./useRemoteValue";

/** Undefined while it loads; null for a deleted user and for either side of a block. */
export function useUser(userId: string): User | null | undefined {
  return useRemoteValue(getRemoteUser(useSession(), userId)).value;
}

export function useOwnUser(): User | null | undefined {
  return useUser(useSession().userId);
}

/** Empty while it loads, and "Deleted user" when the user cannot be read. */
export function useDisplayName(userId: string): string {
  const { t } = useTranslation();
  const user = useUser(userId);
  return user === null ? t("deletedUser") : (user?.displayName ?? "");
}
