import { getPassState, type GuestPass, type PassState } from './pass-state';
import { isWithinSchedule } from './schedule';

/** The state that labels a pass. `offHours` is an active pass outside its weekly schedule. */
export type DisplayState = PassState | 'offHours';

export function getDisplayState(
  pass: GuestPass,
  timeZone: string,
  now: Date,
): DisplayState {
  const state = getPassState(pass, now);
  return state === 'active' &&
    pass.schedule &&
    !isWithinSchedule(pass.schedule, now, timeZone)
    ? 'offHours'
    : state;
}

/** Orders the Active list by section: valid now, off hours, upcoming (soonest first), paused. */
export function sortActivePasses(
  passes: GuestPass[],
  timeZone: string,
  now: Date,
): GuestPass[] {
  const states = passes.map((pass) => getDisplayState(pass, timeZone, now));
  const filterByState = (state: DisplayState): GuestPass[] =>
    passes.filter((_, index) => states[index] === state);

  return [
    ...filterByState('active'),
    ...filterByState('offHours'),
    ...filterByState('upcoming').sort(
      (left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt),
    ),
    ...filterByState('paused'),
  ];
}
