import { act, renderHook } from '@testing-library/react-native';
import { Appearance } from 'react-native';

const getColorScheme = jest.spyOn(Appearance, 'getColorScheme');
const addChangeListener = jest.spyOn(Appearance, 'addChangeListener');
// The module subscribes when it loads, so it is loaded after the spies exist.
const { useTheme } = jest.requireActual('./use-theme');

function emitColorScheme(colorScheme: 'light' | 'dark') {
  const [listener] = addChangeListener.mock.lastCall;
  act(() => listener({ colorScheme }));
}

beforeEach(() => {
  emitColorScheme('light');
});

it('follows a change of the system color scheme', () => {
  const { result } = renderHook(useTheme);

  emitColorScheme('dark');

  expect(result.current.isDark).toBe(true);
});

it('keeps the current theme in a render before the change event', () => {
  getColorScheme.mockReturnValue('dark');

  const { result } = renderHook(useTheme);

  expect(result.current.isDark).toBe(false);
});
