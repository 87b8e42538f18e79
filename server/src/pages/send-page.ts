import type { Response } from 'express';
import { renderTemplate } from './templates.js';

export type Tone =
  'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

/** A page with a heading, a paragraph and an optional link. `icon` names a path in views/partials/icon.eta. */
export interface MessagePage {
  icon: string;
  tone: Tone;
  title: string;
  text: string;
  link?: { href: string; label: string };
}

/** Sends views/pages/`templateName`.eta. Pages can hold personal data, so none is cached. */
export function sendPage(
  response: Response,
  templateName: string,
  data: object = {},
): void {
  response
    .set('Cache-Control', 'no-store')
    .send(renderTemplate(`pages/${templateName}`, data));
}

export function sendMessagePage(
  response: Response,
  status: number,
  page: MessagePage,
): void {
  sendPage(response.status(status), 'message', page);
}
