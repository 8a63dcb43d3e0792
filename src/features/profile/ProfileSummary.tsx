import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Profile, User } from "@domain/accounts/user";
import { formatLinkLabel } from "@domain/profile/links";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/styles/metrics";

interface ProfileSummaryProps {
  user: User;
  profile: Profile | undefined;
  /** Beside the name. */
  action?: ReactNode;
  /** Below the links. */
  children: ReactNode;
}

/** The name, handle, faculty, headline and links. */
export function ProfileSummary({ user, profile, action, children }: ProfileSummaryProps) {
  return (
    <View style={styles.summary}>
      <View style={styles.nameRow}>
        <View style={styles.names}>
          <Text role="heading" variant="title">
            {user.displayName}
          </Text>
          <Text variant="caption" tone="onSurfaceCaption">
            {[`@${user.handle}`, profile?.faculty].filter(Boolean).join(" · ")}
          </Text>
        </View>
        {action}
      </View>
      {profile && profile.headline !== "" && <Text>{profile.headline}</Text>}
      {profile && profile.links.length > 0 && (
        <View style={styles.links}>
          {profile.links.map((link, index) => (
            <Chip
              key={index}
              icon="link"
              label={formatLinkLabel(link)}
              onPress={() => void openURL(link)}
            />
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  nameRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: spacing.sm },
  // With large text the action moves to a line of its own.
  names: { flexGrow: 1, flexBasis: "55%" },
  links: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
