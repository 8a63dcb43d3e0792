import { useState } from "react";
import { useTranslation } from "react-i18next";
import { audienceSchema, type Audience } from "@domain/schemas";
import { ActionSheet } from "@/components/ui/ActionSheet";
import { Chip } from "@/components/ui/Chip";

interface AudiencePickerProps {
  audience: Audience;
  onChange(audience: Audience): void;
}

export function AudiencePicker({ audience, onChange }: AudiencePickerProps) {
  const { t } = useTranslation("feed");
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip icon={audience} label={t(`audience.${audience}`)} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("audience.title")}
        actions={audienceSchema.options.map((option) => ({
          icon: option,
          label: t(`audience.${option}`),
          caption: t(`audience.${option}Caption`),
          isSelected: option === audience,
          onPress: () => onChange(option),
        }))}
      />
    </>
  );
}
