import { StyleSheet, View } from "react-native";
import type { PlanCategory } from "@domain/plans/plan";
import { Icon } from "@/components/ui/Icon";
import { accents } from "@/styles/colors";
import { CATEGORY_ACCENTS } from "./categoryStyles";

interface CategoryTileProps {
  /** Undefined shows the Plans icon. */
  category: PlanCategory | undefined;
  size: number;
}

function getIconSize(tileSize: number) {
  if (tileSize >= 96) return "huge";
  return tileSize > 44 ? "large" : "medium";
}

export function CategoryTile({ category, size }: CategoryTileProps) {
  const { fill, onFill } = accents[category ? CATEGORY_ACCENTS[category] : "yellow"];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: fill },
      ]}
    >
      <Icon name={category ?? "plans"} size={getIconSize(size)} color={onFill} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
