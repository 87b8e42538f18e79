import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/render-component';
import { Avatar } from './avatar';

it.each([
  ['maria de la Cruz', 'MD'],
  ['Émile', 'É'],
  ['山田 太郎', '山太'],
  ['🍕 Pizza "Express"', 'PE'],
])('shows the initials of %s as %s', async (name, expected) => {
  await renderComponent(<Avatar name={name} />);

  expect(
    screen.getByText(expected, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
