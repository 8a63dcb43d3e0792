import { Icon } from "./Icon";

/** The filled or empty circle at the end of a row that can be selected. */
export function SelectionMark({ isSelected }: { isSelected?: boolean }) {
  if (isSelected) return <Icon name="selected" size="large" tone="link" />;
  return <Icon name="unselected" size="large" tone="onSurfaceCaption" />;
}
