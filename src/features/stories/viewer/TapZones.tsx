import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";

const HOLD_DELAY_MS = 200;

interface TapZonesProps {
  /** Keeps a reload tile under the zones within reach. */
  leavesCenterFree: boolean;
  /** A tap then only dismisses the keyboard, so that it cannot lose a typed reply. */
  isNavigationLocked: boolean;
  onHeldChange(isHeld: boolean): void;
  onPrevious(): void;
  onNext(): void;
}

/** The left and right halves of a story. A tap moves, and holding pauses. */
export function TapZones({
  leavesCenterFree,
  isNavigationLocked,
  onHeldChange,
  onPrevious,
  onNext,
}: TapZonesProps) {
  const { t } = useTranslation("stories");
  const zones = [
    { label: t("viewer.previous"), onPress: onPrevious },
    { label: t("viewer.next"), onPress: onNext },
  ];
  return (
    <View style={styles.zones}>
      {zones.map(({ label, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          delayLongPress={HOLD_DELAY_MS}
          onPress={() => (isNavigationLocked ? Keyboard.dismiss() : onPress())}
          onLongPress={() => onHeldChange(true)}
          onPressOut={() => onHeldChange(false)}
          style={leavesCenterFree ? styles.edge : styles.half}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  zones: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  half: { width: "50%" },
  edge: { width: "30%" },
});
