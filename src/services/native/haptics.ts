import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, HapticsService } from '../services';

const feedbackPlayers: Record<HapticFeedback, () => Promise<void>> = {
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: HapticsService = {
  play(feedback) {
    // A device without a vibration motor may reject; the action goes on.
    feedbackPlayers[feedback]().catch(() => undefined);
  },
};
