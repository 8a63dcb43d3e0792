import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OfflineNotice } from "@/components/ui/Notice";
import { ScrollScreen } from "@/components/ui/Screen";
import { radii, spacing } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { StepTitle } from "../StepTitle";
import { ONBOARDING_STEPS } from "./onboardingProgress";

export interface OnboardingStepProps {
  onDone(): void;
}

interface OnboardingPageProps {
  step: (typeof ONBOARDING_STEPS)[number];
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of every step: progress segments, title, explanation and pinned buttons. */
export function OnboardingPage({ step, footer, children }: OnboardingPageProps) {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;

  const header = (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={t("onboarding.progress", { stepNumber, stepCount: ONBOARDING_STEPS.length })}
        style={styles.segments}
      >
        {ONBOARDING_STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index < stepNumber && styles.reached]} />
        ))}
      </View>
      <OfflineNotice />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <StepTitle title={t(`onboarding.${step}.title`)} message={t(`onboarding.${step}.message`)} />
      {children}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: {
    flexDirection: "row",
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  segment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.outline },
  reached: { backgroundColor: colors.link },
}));
