import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  // The library's defaults respect the user's system setting for touch feedback.
  trigger: (feedback) => trigger(FEEDBACK_TYPES[feedback]),
};
