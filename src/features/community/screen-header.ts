import type { ComponentProps } from 'react';

import type { StackScreen } from '../../components';

/** The header of a form that is both a screen of its own and a step of the set-up. */
export type ScreenHeader = Pick<
  ComponentProps<typeof StackScreen>,
  'title' | 'action' | 'hasBackButton'
>;
