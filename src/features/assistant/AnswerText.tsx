import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { PlanCategory } from "@domain/plans/plan";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { CATEGORY_ACCENTS } from "@/features/plans/categoryStyles";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { parseAnswer, splitBoldSpans, type AnswerBlock } from "./answerBlocks";

export function AnswerText({ answer }: { answer: string }) {
  return parseAnswer(answer).map((block, index) => <Block key={index} block={block} />);
}

function Block({ block }: { block: AnswerBlock }) {
  const styles = useStyles();
  switch (block.type) {
    case "heading":
      return <Text variant="heading">{block.text}</Text>;
    case "paragraph":
      return <Paragraph text={block.text} />;
    case "listItem":
      return (
        <View style={styles.listItem}>
          <Text tone="onSurfaceCaption">{block.marker}</Text>
          <Paragraph text={block.text} />
        </View>
      );
    case "planIdea":
      return <PlanIdea title={block.text} category={block.category} />;
  }
}

function Paragraph({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Text style={styles.paragraph}>
      {splitBoldSpans(text).map((span, index) =>
        span.isBold ? (
          <Text key={index} variant="bodyStrong">
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}

function PlanIdea({ title, category }: { title: string; category: PlanCategory }) {
  const { t } = useTranslation("assistant");
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.planIdea}>
      <ListRow
        title={title}
        caption={t("makePlan")}
        icon={category}
        iconVariant={CATEGORY_ACCENTS[category]}
        trailing={<Icon name="add" />}
        onPress={() => navigation.navigate("PlanForm", { title, category })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paragraph: { flexShrink: 1 },
  listItem: { flexDirection: "row", gap: spacing.sm },
  planIdea: { borderRadius: radii.row, backgroundColor: colors.surface },
}));
