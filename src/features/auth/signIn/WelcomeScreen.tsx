import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useBottomInset } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/hooks/contexts";
import { radii, sizes, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { EmailForm } from "./EmailForm";
import type { SignInScreenProps } from "./routes";
import { WelcomeArtwork } from "./WelcomeArtwork";

/** Keeps the field's error and the button above the keyboard too. */
const KEYBOARD_OFFSET = 2 * sizes.primaryButton + spacing.gutter;

export function WelcomeScreen({ navigation }: SignInScreenProps<"Welcome">) {
  const { t } = useTranslation(["auth", "common"]);
  const { WelcomeFooter } = useServices();
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const isFocused = useIsFocused();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <WelcomeArtwork />
      <View style={[styles.panel, { paddingBottom }]}>
        <View style={styles.titles}>
          <Text role="heading" variant="wordmark">
            {t("common:appName")}
          </Text>
          <Text tone="onSurfaceVariant">{t("welcome.tagline")}</Text>
        </View>
        <EmailForm onCodeSent={(email) => navigation.navigate("CodeEntry", { email })} />
        <Text variant="caption" tone="onSurfaceCaption" align="center">
          {t("welcome.noPassword")}
        </Text>
        {WelcomeFooter && <WelcomeFooter />}
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.md,
    marginTop: -radii.media,
    padding: spacing.xl,
    borderTopLeftRadius: radii.media,
    borderTopRightRadius: radii.media,
    backgroundColor: colors.background,
  },
  titles: { gap: spacing.xs, marginBottom: spacing.sm },
}));
