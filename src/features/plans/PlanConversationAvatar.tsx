import { useSession } from "@/hooks/contexts";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { CategoryTile } from "./CategoryTile";
import { getRemotePlan } from "./planDocuments";

export function PlanConversationAvatar({ planId, size = 52 }: { planId: string; size?: number }) {
  const plan = useRemoteValue(getRemotePlan(useSession(), planId)).value;
  return <CategoryTile category={plan?.category} size={size} />;
}
