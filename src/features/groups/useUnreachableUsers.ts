import { useState } from "react";
import { unreachableRefusalSchema } from "@domain/groups/callables";

/** Remembers whom the server refused to add, so that the user can continue without them. */
export function useUnreachableUsers() {
  const [unreachableIds, setUnreachableIds] = useState<string[]>([]);
  return {
    unreachableIds,
    omitUnreachable: (userIds: string[]) => userIds.filter((id) => !unreachableIds.includes(id)),
    /** For a request's `catch`. It rethrows `error`. */
    recordRefusal(error: unknown): never {
      const userIds = unreachableRefusalSchema.safeParse(error).data?.details.userIds ?? [];
      setUnreachableIds((earlierIds) => [...userIds, ...earlierIds]);
      throw error;
    },
  };
}
