// Haptic feedback.
import * as Haptics from 'expo-haptics';

export const haptics = {
  playSelection: () => Haptics.selectionAsync(),
  playSuccess: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
