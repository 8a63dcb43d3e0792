import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit";
import type { MediaReference } from "@domain/media/mediaReference";
import { MediaImage } from "@/components/media/MediaImage";
import { MediaScreen } from "@/components/media/MediaScreen";
import { VideoPlayer } from "@/components/media/VideoPlayer";
import type { PlaybackHandle } from "@/components/media/VideoSurface";
import type { ScreenProps } from "@/navigation/routes";
import { PagingControls, VideoControls, ViewerControls } from "./ViewerControls";

const MAX_ZOOM_SCALE = 5;

/** Photos and videos at full size: swipe to page, pinch or double-tap to zoom, swipe down to close. */
export function MediaViewerScreen({ route, navigation }: ScreenProps<"MediaViewer">) {
  const { references, initialIndex = 0 } = route.params;
  const { t } = useTranslation("media");
  const windowSize = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const playbackRef = useRef<PlaybackHandle>(null);
  const shownKeys = useRef(new Set<string>());
  const progress = useSharedValue(0);
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const [index, setIndex] = useState(initialIndex);
  const [isPaused, setIsPaused] = useState(false);
  const [isMuted, setIsMuted] = useState(false);
  const [reloadCounts, setReloadCounts] = useState<Record<string, number>>({});
  const current = references[index];

  // The gallery's gesture layer covers a page's reload tile, so a tap remounts a page that is not showing.
  function handleTap() {
    if (!current) return;
    if (!shownKeys.current.has(current.key)) {
      setReloadCounts((counts) => ({ ...counts, [current.key]: (counts[current.key] ?? 0) + 1 }));
    } else if (current.kind === "video") {
      setIsPaused(!isPaused);
    }
  }

  function renderPage(reference: MediaReference, pageIndex: number) {
    const key = reloadCounts[reference.key] ?? 0;
    const style = fitContainer(reference.width / reference.height || 1, size);
    const markShown = () => shownKeys.current.add(reference.key);
    if (reference.kind !== "video") {
      const label = t("viewer.photo", { position: pageIndex + 1, total: references.length });
      return (
        <MediaImage
          key={key}
          reference={reference}
          accessibilityLabel={label}
          hasSpinner
          onLoad={markShown}
          style={style}
        />
      );
    }
    return (
      <VideoPlayer
        key={key}
        reference={reference}
        playbackRef={pageIndex === index ? playbackRef : undefined}
        isPlaying={pageIndex === index && !isPaused}
        isMuted={isMuted}
        accessibilityLabel={t("viewer.video")}
        onProgress={(fraction) => {
          markShown();
          progress.set(fraction);
        }}
        style={style}
      />
    );
  }

  return (
    <MediaScreen>
      <View style={styles.gallery} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={references}
          keyExtractor={(reference) => reference.key}
          renderItem={renderPage}
          initialIndex={initialIndex}
          windowSize={3}
          gap={16}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={setIndex}
          onTap={handleTap}
          onSwipe={(direction) => direction === "down" && navigation.goBack()}
        />
      </View>
      <ViewerControls>
        {current?.kind === "video" && (
          <VideoControls
            playbackRef={playbackRef}
            progress={progress}
            durationSec={current.durationSec ?? 0}
            isPaused={isPaused}
            onPausedChange={setIsPaused}
            isMuted={isMuted}
            onMutedChange={setIsMuted}
          />
        )}
        {references.length > 1 && (
          <PagingControls
            index={index}
            pageCount={references.length}
            onIndexChange={(nextIndex) => galleryRef.current?.setIndex(nextIndex)}
          />
        )}
      </ViewerControls>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({ gallery: { flex: 1 } });
