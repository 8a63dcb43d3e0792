import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
