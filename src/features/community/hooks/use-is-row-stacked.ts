import { useIsNarrowWindow } from '../../../theme';

const MAX_SIDE_BY_SIDE_TITLE_LENGTH = 24;

/** True when a `ListRow` is too narrow for `title` beside a pill or stepper. */
export function useIsRowStacked(title: string): boolean {
  return useIsNarrowWindow() || title.length > MAX_SIDE_BY_SIDE_TITLE_LENGTH;
}
