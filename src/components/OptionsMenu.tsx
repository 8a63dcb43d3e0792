import { useState, type ComponentProps } from "react";
import { ActionSheet, type SheetAction } from "./ui/ActionSheet";
import { ConfirmDialog } from "./ui/ConfirmDialog";
import { IconButton } from "./ui/IconButton";

type DestructiveAction = Pick<SheetAction, "label" | "icon"> & {
  confirmation: Omit<ComponentProps<typeof ConfirmDialog>, "isOpen" | "onClose">;
};

interface OptionsMenuProps extends Omit<ComponentProps<typeof IconButton>, "icon" | "onPress"> {
  actions: (SheetAction | false)[];
  /** Listed last, and confirmed in a dialog. False leaves it out. */
  destructiveAction: DestructiveAction | false;
}

/** The three-dot button of an item, with its sheet of actions. */
export function OptionsMenu({ actions, destructiveAction, ...buttonProps }: OptionsMenuProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton {...buttonProps} icon="more" onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          ...actions,
          destructiveAction && {
            label: destructiveAction.label,
            icon: destructiveAction.icon,
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {destructiveAction && (
        <ConfirmDialog
          {...destructiveAction.confirmation}
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
