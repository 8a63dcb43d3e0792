import type { Block } from "@domain/friends/block";
import { useSession } from "@/hooks/contexts";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { getRemoteBlocks } from "@/services/relationships/blocks";

/** The user's block of `partnerId`, if any. A block by the partner is never disclosed. */
export function useOwnBlock(partnerId: string | null): Block | undefined {
  const { value: blocks } = useRemoteValue(getRemoteBlocks(useSession()));
  return blocks?.find(({ blockedId }) => blockedId === partnerId);
}
