import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { Header } from "@/components/ui/Header";
import { FailureNotice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { describeFailure } from "@/locales/describeFailure";
import { spacing } from "@/styles/metrics";
import { useTheme } from "@/styles/theme";
import { StepTitle } from "../StepTitle";
import { CodeInput } from "./CodeInput";
import { DeviceLimitStep } from "./DeviceLimitStep";
import { ResendCode } from "./ResendCode";
import type { SignInScreenProps } from "./routes";
import { useCodeSignIn } from "./useCodeSignIn";

export function CodeEntryScreen({ route }: SignInScreenProps<"CodeEntry">) {
  const { email } = route.params;
  const { t } = useTranslation("auth");
  const { colors } = useTheme();
  const signIn = useCodeSignIn(email);
  const { linkedDevices, failureReason, isPending } = signIn;

  if (linkedDevices) {
    return (
      <DeviceLimitStep
        devices={linkedDevices}
        failureReason={failureReason}
        isPending={isPending}
        onReplace={signIn.replaceDevice}
      />
    );
  }

  const isOffline = failureReason === "offline";
  const error =
    failureReason === null || isOffline
      ? undefined
      : describeFailure(failureReason, t("failures", { returnObjects: true }));

  return (
    <ScrollScreen header={<Header />}>
      <StepTitle title={t("code.title")} message={t("code.message", { email })} />
      <CodeInput code={signIn.code} error={error} onChangeCode={signIn.changeCode} />
      {isOffline && <FailureNotice reason={failureReason} onRetry={signIn.retry} />}
      {isPending && (
        <View aria-live="polite" style={styles.progress}>
          <ActivityIndicator size={18} color={colors.link} />
          <Text variant="label">{t("code.checking")}</Text>
        </View>
      )}
      <ResendCode email={email} onSent={signIn.clearCode} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
