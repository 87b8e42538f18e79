import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/render-component';
import { Stepper } from './stepper';

async function renderStepper(value: number) {
  const onChange = jest.fn();
  await renderComponent(
    <Stepper
      label="Use limit"
      value={value}
      min={1}
      max={50}
      onChange={onChange}
    />,
  );
  return onChange;
}

it.each([
  [2, 'Increase', 3],
  [2, 'Decrease', 1],
  [99, 'Decrease', 50],
])('changes %i by %s to %i', async (value, action, expected) => {
  const onChange = await renderStepper(value);

  fireEvent.press(screen.getByRole('button', { name: `${action} Use limit` }));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('disables Increase at max', async () => {
  await renderStepper(50);

  expect(
    screen.getByRole('button', { name: 'Increase Use limit' }),
  ).toBeDisabled();
});

it('reports a typed value above max without clamping it', async () => {
  const onChange = await renderStepper(2);

  fireEvent.changeText(screen.getByLabelText('Use limit'), '99');

  expect(onChange).toHaveBeenCalledWith(99);
});
