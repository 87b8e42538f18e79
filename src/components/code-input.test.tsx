import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../test/render-component';
import { CodeInput } from './code-input';

async function renderCodeInput(
  kind: 'digits' | 'alphanumeric',
  length: number,
) {
  const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
  await renderComponent(
    <CodeInput
      label="Code"
      kind={kind}
      length={length}
      value=""
      {...handlers}
    />,
  );
  return handlers;
}

it.each([
  ['digits', 6, ' 482 913 ', '482913'],
  ['digits', 6, '4829135', '482913'],
  ['alphanumeric', 8, '7kq4-m2xd', '7KQ4M2XD'],
] as const)(
  'completes a %s code of length %i from the pasted text "%s"',
  async (kind, length, text, expected) => {
    const { onComplete } = await renderCodeInput(kind, length);

    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(onComplete).toHaveBeenCalledWith(expected);
  },
);

it('does not complete a partial code', async () => {
  const { onChangeText, onComplete } = await renderCodeInput('digits', 6);

  fireEvent.changeText(screen.getByLabelText('Code'), '48291');

  expect(onChangeText).toHaveBeenCalledWith('48291');
  expect(onComplete).not.toHaveBeenCalled();
});
