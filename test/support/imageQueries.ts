import type { RenderResult } from "@testing-library/react-native";
import { Image } from "expo-image";

/** The files that the mounted images show. An image with only its placeholder has none. */
export function listShownImageUris(view: RenderResult): string[] {
  return view.UNSAFE_queryAllByType(Image).flatMap((image) => image.props.source?.uri ?? []);
}
