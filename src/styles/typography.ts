import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import type { TextStyle } from "react-native";
import BagelFatOne from "../../assets/fonts/BagelFatOne-Latin.ttf";

export const fontAssets = { BagelFatOne, Figtree_400Regular, Figtree_600SemiBold };

export const fontFamilies = {
  display: "BagelFatOne",
  regular: "Figtree_400Regular",
  semibold: "Figtree_600SemiBold",
} satisfies Record<string, keyof typeof fontAssets>;

const { display, regular, semibold } = fontFamilies;

export const typography = {
  wordmark: { fontFamily: display, fontSize: 44, lineHeight: 56 },
  title: { fontFamily: display, fontSize: 30, lineHeight: 38 },
  subtitle: { fontFamily: display, fontSize: 22, lineHeight: 28 },
  statement: { fontFamily: semibold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: semibold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
