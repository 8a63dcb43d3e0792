import { useState } from "react";
import { ActionSheet } from "@/components/ui/ActionSheet";
import type { ControlVariant } from "@/components/ui/controlColors";
import type { IconRole } from "@/components/ui/iconGlyphs";
import { ListRow } from "@/components/ui/ListRow";

interface ChoiceRowProps<Value extends string> {
  title: string;
  icon: IconRole;
  iconVariant: ControlVariant;
  value: Value;
  options: readonly Value[];
  texts: Record<Value, { label: string; caption?: string }>;
  onChange(value: Value): void;
}

/** A row that shows a setting's value and opens its choices in a sheet. */
export function ChoiceRow<Value extends string>({
  value,
  options,
  texts,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} caption={texts[value].label} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.title}
        actions={options.map((option) => ({
          ...texts[option],
          isSelected: option === value,
          onPress: () => onChange(option),
        }))}
      />
    </>
  );
}
