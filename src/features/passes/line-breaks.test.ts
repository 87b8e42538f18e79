import { preventDateTimeBreaks } from './line-breaks';

it.each([
  ['Expires today, 4:00 PM', 'Expires today, 4:00\u00a0PM'],
  ['Jan 22 to Jan 25', 'Jan\u00a022 to Jan\u00a025'],
  ['Expires in 42 min', 'Expires in 42 min'],
])(
  'replaces only the spaces inside a date or time of "%s"',
  (text, expected) => {
    expect(preventDateTimeBreaks(text)).toBe(expected);
  },
);
