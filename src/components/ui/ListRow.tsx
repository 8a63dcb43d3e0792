import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Switch } from "react-native-paper";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles, useTheme } from "@/styles/theme";
import { useControlColors, type ControlVariant } from "./controlColors";
import { Icon } from "./Icon";
import type { IconRole } from "./iconGlyphs";
import { LinesSkeleton } from "./Skeleton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A captioned group of rows on one rounded surface. */
export function ListGroup({ caption, children }: { caption?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {caption && (
        <Text role="heading" variant="captionStrong" tone="onSurfaceCaption" style={styles.caption}>
          {caption}
        </Text>
      )}
      <View style={styles.surface}>{children}</View>
    </View>
  );
}

export function IconDisc({
  icon,
  variant = "muted",
}: {
  icon: IconRole;
  variant?: ControlVariant;
}) {
  const styles = useStyles();
  const { fill, onFill } = useControlColors(variant);
  return (
    <View style={[styles.disc, { backgroundColor: fill }]}>
      <Icon name={icon} color={onFill} />
    </View>
  );
}

interface ListRowProps {
  title: string;
  caption?: string;
  icon?: IconRole;
  iconVariant?: ControlVariant;
  /** Replaces the icon disc, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. Pass null for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isSelected?: boolean;
  /** Shows a skeleton instead of the title and the caption. */
  isLoading?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  caption,
  icon,
  iconVariant,
  leading,
  trailing,
  isDestructive,
  isSelected,
  isLoading,
  onPress,
}: ListRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = (
    <>
      {leading ??
        (icon && <IconDisc icon={icon} variant={isDestructive ? "danger" : iconVariant} />)}
      {isLoading ? (
        <LinesSkeleton />
      ) : (
        <View style={styles.texts}>
          <Text variant="bodyStrong" tone={isDestructive ? "error" : "onSurface"}>
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" tone="onSurfaceCaption">
              {caption}
            </Text>
          )}
        </View>
      )}
      {trailing === undefined && onPress ? (
        <Icon name="forward" tone="onSurfaceCaption" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={isLoading ? t("loading") : undefined}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, "title" | "caption" | "icon" | "iconVariant"> {
  value: boolean;
  onValueChange(value: boolean): void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          thumbColor={colors.white}
          trackColor={{ true: accents.violet.fill, false: colors.onSurfaceCaption }}
        />
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  surface: {
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  texts: { flex: 1 },
}));
