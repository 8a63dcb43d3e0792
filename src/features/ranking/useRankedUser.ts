import type { User } from "@domain/accounts/user";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { useUser } from "@/hooks/useUser";

/** Undefined while it loads; null for a blocked or deleted user, whom the ranking leaves out. */
export function useRankedUser(userId: string): User | null | undefined {
  const user = useUser(userId);
  return useBlockedUserIds().has(userId) ? null : user;
}
