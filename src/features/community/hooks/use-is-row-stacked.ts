import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WINDOW_WIDTH = 360;
const MAX_SIDE_BY_SIDE_TITLE_LENGTH = 24;

/** True when a `ListRow` is too narrow for `title` beside a pill or stepper. */
export function useIsRowStacked(title: string): boolean {
  const { width } = useWindowDimensions();
  return (
    width < MIN_SIDE_BY_SIDE_WINDOW_WIDTH ||
    title.length > MAX_SIDE_BY_SIDE_TITLE_LENGTH
  );
}
