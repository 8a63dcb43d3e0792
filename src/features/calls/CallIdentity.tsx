import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { UserAvatar } from "@/components/people/UserAvatar";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useDisplayName } from "@/hooks/useUser";
import { accents, darkColors } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";
import type { CallTarget } from "./callView";

/** A shorter window has no room for the rings around the picture. */
const MIN_HEIGHT_FOR_RINGS = 700;

function PartnerName({ userId }: { userId: string }) {
  return useDisplayName(userId);
}

export function CallName({
  target,
  variant,
}: {
  target: CallTarget;
  variant: "title" | "subtitle";
}) {
  return (
    <Text role="heading" variant={variant} tone="onMedia" align="center" numberOfLines={2}>
      {target.partnerId ? <PartnerName userId={target.partnerId} /> : target.title}
    </Text>
  );
}

/** The large picture and the name of the person or group, above `children`. */
export function CallIdentity({ target, children }: { target: CallTarget; children: ReactNode }) {
  const hasRings = useWindowDimensions().height >= MIN_HEIGHT_FOR_RINGS;
  return (
    <ScrollView contentContainerStyle={styles.identity}>
      <View style={[styles.picture, hasRings && styles.ring]}>
        <View style={hasRings && styles.ring}>
          {target.partnerId ? (
            <UserAvatar userId={target.partnerId} size="hero" />
          ) : (
            <ColorBlock accent="violet" style={styles.groupPicture}>
              <Icon name="group" size="huge" color={accents.violet.onFill} />
            </ColorBlock>
          )}
        </View>
      </View>
      <CallName target={target} variant="title" />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  picture: { marginBottom: spacing.gutter },
  ring: { padding: spacing.xl, borderRadius: radii.full, backgroundColor: darkColors.callRing },
  groupPicture: {
    width: 144,
    height: 144,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
