import './system-ui.css';

const BANNER_DURATION_MS = 6_000;

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  children: HTMLElement[] = [],
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

/** Resolves with the label of the pressed button, or '' after Escape. */
export function showDialog(
  title: string,
  content: HTMLElement[],
  buttonLabels: string[],
): Promise<string> {
  const buttons = buttonLabels.map((label) =>
    createElement('button', { textContent: label, value: label }),
  );
  const form = createElement('form', { method: 'dialog' }, [
    createElement('h2', { textContent: title }),
    ...content,
    ...buttons,
  ]);
  const dialog = createElement(
    'dialog',
    { className: 'system-dialog', ariaLabel: title },
    [form],
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export function showBanner(
  title: string,
  body: string,
  onPress: () => void,
): void {
  const banner = createElement(
    'button',
    {
      className: 'system-banner',
      ariaLabel: `Notification: ${title}. ${body}`,
      onclick: () => {
        banner.remove();
        onPress();
      },
    },
    [
      createElement('strong', { textContent: title }),
      createElement('span', { textContent: body }),
    ],
  );
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
