import { useSession } from "@/hooks/contexts";
import { useDisplayName } from "@/hooks/useUser";
import { describeContent, getEventSubjectId, type Description } from "./describeContent";
import type { DisplayedMessage } from "./displayedMessages";

export function useDescription({
  senderId,
  content,
}: Pick<DisplayedMessage, "senderId" | "content">): Description {
  const readerId = useSession().userId;
  const subjectId = content.kind === "system" ? getEventSubjectId(content.event) : undefined;
  const senderName = useDisplayName(senderId);
  const subjectName = useDisplayName(subjectId ?? senderId);
  return describeContent(content, { readerId, senderId, senderName, subjectName });
}
