import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getStoryDurationMs, type PlaybackPosition } from "@domain/stories/playback";
import { useSession } from "@/hooks/contexts";
import { useLiveItem } from "@/hooks/useEntryList";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { radii } from "@/styles/metrics";
import { getCampusStories } from "../stories";
import { markStorySeen } from "../storyViews";
import { DragToClose } from "./DragToClose";
import { StoryCaption } from "./StoryCaption";
import { StoryContent } from "./StoryContent";
import { StoryFooter } from "./StoryFooter";
import { StoryHeader } from "./StoryHeader";
import { TapZones } from "./TapZones";
import { useStoryTimer } from "./useStoryTimer";

interface StoryPageProps {
  position: PlaybackPosition;
  isMuted: boolean;
  onMutedChange(isMuted: boolean): void;
  onPrevious(): void;
  onNext(): void;
}

/** One story. It runs once its content is showing, and waits while the user does anything else. */
export function StoryPage({ position, onPrevious, onNext, ...soundProps }: StoryPageProps) {
  const { story } = position;
  const session = useSession();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isShowing, setIsShowing] = useState(story.mediaType === "none");
  const [isPaused, setIsPaused] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const [isDragged, setIsDragged] = useState(false);
  const [isTextOpen, setIsTextOpen] = useState(false);
  const [isFooterBusy, setIsFooterBusy] = useState(false);
  const isInterrupted = isPaused || isHeld || isDragged || isTextOpen || isFooterBusy;
  const isPlaying = isFocused && isAppActive && !isInterrupted;
  const progress = useStoryTimer(getStoryDurationMs(story), isPlaying && isShowing, onNext);

  useLiveItem(getCampusStories(session), story.id);
  useEffect(() => {
    if (isShowing && story.authorId !== session.userId) markStorySeen(session, story.id);
  }, [isShowing, session, story.authorId, story.id]);

  function handleVideoProgress(fraction: number) {
    progress.set(fraction);
    setIsShowing(true);
  }

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <DragToClose onDraggingChange={setIsDragged} style={styles.card}>
        <StoryContent
          story={story}
          isPlaying={isPlaying}
          isMuted={soundProps.isMuted}
          onLoad={() => setIsShowing(true)}
          onProgress={handleVideoProgress}
          onEnd={onNext}
        />
        <TapZones
          leavesCenterFree={!isShowing}
          isNavigationLocked={isFooterBusy}
          onHeldChange={setIsHeld}
          onPrevious={onPrevious}
          onNext={onNext}
        />
        <StoryHeader
          {...soundProps}
          position={position}
          progress={progress}
          isPaused={isPaused}
          onPausedChange={setIsPaused}
        />
        <StoryCaption story={story} isOpen={isTextOpen} onOpenChange={setIsTextOpen} />
      </DragToClose>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <StoryFooter story={story} onBusyChange={setIsFooterBusy} />
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  card: { flex: 1, justifyContent: "space-between", overflow: "hidden", borderRadius: radii.media },
});
