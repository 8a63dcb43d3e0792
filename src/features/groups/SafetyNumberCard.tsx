import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { UserKeys } from "@domain/groups/safetyNumber";
import { UserRow } from "@/components/people/UserRow";
import { ColorBlock } from "@/components/ui/ColorBlock";
import { ListGroup } from "@/components/ui/ListRow";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { accents } from "@/styles/colors";
import { radii, spacing } from "@/styles/metrics";

interface SafetyNumberCardProps {
  blocks: string[];
  users: UserKeys[];
  isVerified: boolean;
}

export function SafetyNumberCard({ blocks, users, isVerified }: SafetyNumberCardProps) {
  const { t } = useTranslation("groups", { keyPrefix: "safetyNumber" });
  const accent = isVerified ? "lime" : "blue";
  return (
    <>
      <ColorBlock accent={accent} style={styles.card}>
        <Tag
          variant="ink"
          icon={isVerified ? "verified" : "key"}
          label={t(isVerified ? "verified" : "unverified")}
        />
        <View
          accessible
          aria-label={blocks.map((block) => [...block].join(" ")).join(", ")}
          style={styles.blocks}
        >
          {blocks.map((block, index) => (
            <Text
              key={index}
              variant="heading"
              color={accents[accent].onFill}
              align="center"
              style={styles.block}
            >
              {block}
            </Text>
          ))}
        </View>
      </ColorBlock>
      <ListGroup>
        {users.map(({ userId, publicKeys }) => (
          <UserRow
            key={userId}
            userId={userId}
            caption={t("deviceCount", { count: publicKeys.length })}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.lg, padding: spacing.xl, borderRadius: radii.media },
  blocks: { alignSelf: "stretch", flexDirection: "row", flexWrap: "wrap", rowGap: spacing.md },
  block: { flexGrow: 1, minWidth: "30%", letterSpacing: 1, fontVariant: ["tabular-nums"] },
});
