import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './code-input';

function renderCodeInput(kind: 'digits' | 'alphanumeric', length: number) {
  const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
  render(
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
  (kind, length, text, expected) => {
    const { onComplete } = renderCodeInput(kind, length);

    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(onComplete).toHaveBeenCalledWith(expected);
  },
);

it('does not complete a partial code', () => {
  const { onChangeText, onComplete } = renderCodeInput('digits', 6);

  fireEvent.changeText(screen.getByLabelText('Code'), '48291');

  expect(onChangeText).toHaveBeenCalledWith('48291');
  expect(onComplete).not.toHaveBeenCalled();
});
