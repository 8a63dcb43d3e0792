import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import type { MediaReference } from "@domain/media/mediaReference";
import { MediaImage } from "@/components/media/MediaImage";
import { MediaTag } from "./MediaTag";

interface PhotoCarouselProps {
  photos: MediaReference[];
  width: number;
}

/** Fills its parent. Only the current photo and its neighbours are downloaded. */
export function PhotoCarousel({ photos, width }: PhotoCarouselProps) {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);
  const hasSeveral = photos.length > 1;

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={hasSeveral}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={64}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={t("post.photo", { position: index + 1, total: photos.length })}
            onPress={() =>
              navigation.navigate("MediaViewer", { references: photos, initialIndex: index })
            }
            style={[styles.page, { width }]}
          >
            {Math.abs(index - currentIndex) <= 1 && (
              <MediaImage reference={photo} style={StyleSheet.absoluteFill} />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {hasSeveral && <MediaTag icon="photos" label={`${currentIndex + 1}/${photos.length}`} />}
    </View>
  );
}

const styles = StyleSheet.create({ page: { height: "100%" } });
