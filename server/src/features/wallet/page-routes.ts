import { and, eq, gt } from 'drizzle-orm';
import { Router } from 'express';
import helmet from 'helmet';
import { residentPasses } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { consumeRateLimit } from '../../http/rate-limit.js';
import { sendMessagePage, type MessagePage } from '../../pages/send-page.js';
import { hashSecret } from '../../secrets.js';
import { findPassContent } from './pass-content.js';
import { WALLET_REQUEST_LIMIT } from './request-limit.js';
import { readWalletImage } from './wallet-images.js';

const EXPIRED_LINK_PAGE: MessagePage = {
  icon: 'clock',
  tone: 'warning',
  title: 'This link has expired',
  text: 'Open Gatepost and tap Add to Wallet to get a new one.',
};

/** The routes that Safari and Google fetch, without credentials. */
export function createWalletPageRouter(context: Context): Router {
  const googleLogo = readWalletImage('google-logo.png');

  return Router()
    .get('/wallet/download/:downloadToken', async (request, response) => {
      const passFile = await createPassFile(
        context,
        request.params.downloadToken,
      );
      if (!passFile) {
        sendMessagePage(response, 404, EXPIRED_LINK_PAGE);
        return;
      }
      response
        .set('Cache-Control', 'no-store')
        .set('Content-Disposition', 'inline; filename="gate-pass.pkpass"')
        .type('application/vnd.apple.pkpass')
        .send(passFile);
    })
    .get(
      '/wallet/logo.png',
      helmet.crossOriginResourcePolicy({ policy: 'cross-origin' }),
      (_request, response) => {
        response.type('png').send(googleLogo);
      },
    );
}

/** A token stays valid until it expires, since Safari can fetch a link twice. */
async function createPassFile(
  { db, clock, walletSigners }: Context,
  downloadToken: string,
): Promise<Buffer | undefined> {
  const content = await findPassContent(
    db,
    and(
      eq(residentPasses.downloadTokenHash, hashSecret(downloadToken)),
      gt(residentPasses.downloadExpiresAt, clock.getNow()),
    ),
  );
  if (!content) {
    return undefined;
  }
  await consumeRateLimit(db, WALLET_REQUEST_LIMIT, content.membershipId);
  return walletSigners.apple?.createPassFile(content);
}
