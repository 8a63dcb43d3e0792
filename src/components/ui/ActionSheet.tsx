import type { ReactNode } from "react";
import { Icon } from "./Icon";
import type { IconRole } from "./iconGlyphs";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface SheetAction {
  label: string;
  caption?: string;
  icon?: IconRole;
  isDestructive?: boolean;
  /** Marks the current value in a list of choices. */
  isSelected?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: (SheetAction | false)[];
  /** Rendered above the actions. */
  children?: ReactNode;
}

/** A menu or a list of choices. It closes when one is pressed. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      {actions
        .filter((action) => action !== false)
        .map(({ label, onPress, ...rowProps }) => (
          <ListRow
            {...rowProps}
            key={label}
            title={label}
            trailing={rowProps.isSelected ? <Icon name="selected" tone="link" /> : null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
