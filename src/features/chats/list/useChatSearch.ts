import { useEffect, useState } from "react";
import { normalizeSearchText } from "@domain/friends/search";
import { useSession } from "@/hooks/contexts";
import { getRemoteUser } from "@/services/session/sharedDocuments";
import type { ChatRowData } from "./chatRows";

/** Each user's name and handle. `joinedUserIds` is one string, so that an equal list is no change. */
function useSearchNames(joinedUserIds: string): Record<string, string> {
  const session = useSession();
  const [names, setNames] = useState<Record<string, string>>({});

  useEffect(() => {
    const userIds = joinedUserIds.split(" ").filter(Boolean);
    const cleanups = userIds.flatMap((userId) => {
      const { store, retain } = getRemoteUser(session, userId);
      function updateName() {
        const user = store.getState().value;
        if (!user) return;
        setNames((current) => ({ ...current, [userId]: `${user.displayName} ${user.handle}` }));
      }
      updateName();
      return [retain(), store.subscribe(updateName)];
    });
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [session, joinedUserIds]);

  return names;
}

/** The rows whose name or latest message contains `searchText`, ignoring case and accents. */
export function useChatSearch(rows: ChatRowData[], searchText: string): ChatRowData[] {
  const isSearching = searchText.trim() !== "";
  const partnerIds = isSearching ? rows.flatMap(({ partnerId }) => partnerId ?? []).sort() : [];
  const names = useSearchNames(partnerIds.join(" "));
  if (!isSearching) return rows;

  const term = normalizeSearchText(searchText.trim());
  const matchesText = (text: string) => normalizeSearchText(text).includes(term);
  return rows.filter(({ conversation, partnerId, preview }) => {
    const name = (partnerId ? names[partnerId] : conversation.title) ?? "";
    return (
      matchesText(name) || (preview?.content.kind === "text" && matchesText(preview.content.text))
    );
  });
}
