import { Dimensions, PixelRatio, Text, TextInput } from 'react-native';

import type { TextScalingService } from '../services';

export const textScaling: TextScalingService = {
  getFontScale: () => PixelRatio.getFontScale(),
  addFontScaleListener(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
  Text,
  TextInput,
};
