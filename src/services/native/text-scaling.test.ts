import { Dimensions } from 'react-native';

import { textScaling } from './text-scaling';

function setSystemFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

it('returns the system font scale', () => {
  setSystemFontScale(1.5);

  expect(textScaling.getFontScale()).toBe(1.5);
});

it('calls a listener when the font scale changes', () => {
  const listener = jest.fn();
  textScaling.addFontScaleListener(listener);

  setSystemFontScale(2);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not call a listener after its cleanup', () => {
  const listener = jest.fn();
  const removeListener = textScaling.addFontScaleListener(listener);
  removeListener();

  setSystemFontScale(2);

  expect(listener).not.toHaveBeenCalled();
});
