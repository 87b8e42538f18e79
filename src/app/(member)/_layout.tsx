export { MemberLayout as default } from '../../features/shell/layouts/member-layout';

// A screen opened by a link or a notification has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
