import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { findPlaybackPosition, type StoryCursor } from "@domain/stories/playback";
import type { StoryGroup } from "@domain/stories/storyGroups";
import { useSession } from "@/hooks/contexts";
import { prefetchMedia } from "@/services/media/downloadMedia";
import { StoryPage } from "./StoryPage";

interface StoryPlaylistProps {
  groups: StoryGroup[];
  openingStory: StoryCursor;
  onEnd(): void;
}

/** Plays one author after another, in the order that the bar had when it opened. */
export function StoryPlaylist({ groups, openingStory, onEnd }: StoryPlaylistProps) {
  const session = useSession();
  const isFocused = useIsFocused();
  const [authorIds] = useState(() => groups.map((group) => group.authorId));
  const [cursor, setCursor] = useState(openingStory);
  const [isMuted, setIsMuted] = useState(false);
  const position = findPlaybackPosition(groups, authorIds, cursor);
  const nextMedia = position?.next?.media[0];
  const hasEnded = position === null;

  // The story at the cursor is gone. Without this, seeing its successor would move the cursor again.
  if (position && position.story.id !== cursor.id) setCursor(position.story);

  useEffect(() => {
    if (hasEnded && isFocused) onEnd();
  }, [hasEnded, isFocused, onEnd]);

  useEffect(() => {
    if (!nextMedia) return;
    prefetchMedia(session, nextMedia);
    if (nextMedia.kind === "video") prefetchMedia(session, nextMedia, "thumbnail");
  }, [session, nextMedia]);

  if (!position) return null;
  const { story, previous, next } = position;
  return (
    <StoryPage
      key={story.id}
      position={position}
      isMuted={isMuted}
      onMutedChange={setIsMuted}
      onPrevious={() => previous && setCursor(previous)}
      onNext={() => (next ? setCursor(next) : onEnd())}
    />
  );
}
