import { eq, sql } from 'drizzle-orm';
import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import { residentPasses } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError, requireRecord } from '../../http/api-error.js';
import { consumeRateLimit } from '../../http/rate-limit.js';
import {
  generateScanToken,
  generateSecret,
  hashSecret,
} from '../../secrets.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import { createResidentPassIfMissing } from '../resident-passes/get-resident-pass.js';
import { findPassContent } from './pass-content.js';
import { WALLET_REQUEST_LIMIT } from './request-limit.js';
import type { WalletPlatform } from './schemas.js';
import type { GoogleWalletSigner } from './wallet-signers.js';

const DOWNLOAD_LIFETIME_MS = 5 * MINUTE_MS;

export async function createWalletLink(
  context: Context,
  membership: ActiveMembership,
  platform: WalletPlatform,
): Promise<string> {
  const signer = context.walletSigners[platform];
  if (!signer) {
    throw new ApiError(
      'wallet_not_configured',
      `the server has no signing keys for platform ${platform}`,
    );
  }
  await consumeRateLimit(context.db, WALLET_REQUEST_LIMIT, membership.id);
  await assignWalletSerial(context, membership.id, platform);
  return 'createSaveUrl' in signer
    ? createGoogleSaveUrl(context, membership.id, signer)
    : createAppleDownloadUrl(context, membership.id);
}

/** Keeps an existing walletSerial, so that passes added earlier stay valid. */
async function assignWalletSerial(
  { db }: Context,
  membershipId: string,
  platform: WalletPlatform,
): Promise<void> {
  await createResidentPassIfMissing(db, membershipId);
  await db
    .update(residentPasses)
    .set({
      walletSerial: sql`coalesce(${residentPasses.walletSerial}, ${generateScanToken()})`,
      walletPlatform: platform,
    })
    .where(eq(residentPasses.membershipId, membershipId));
}

/** Safari adds the pass and cannot send a Bearer header, so the URL carries a token. */
async function createAppleDownloadUrl(
  { db, clock, settings }: Context,
  membershipId: string,
): Promise<string> {
  const downloadToken = generateSecret();
  await db
    .update(residentPasses)
    .set({
      downloadTokenHash: hashSecret(downloadToken),
      downloadExpiresAt: addMilliseconds(clock.getNow(), DOWNLOAD_LIFETIME_MS),
    })
    .where(eq(residentPasses.membershipId, membershipId));
  return `${settings.publicUrl}/wallet/download/${downloadToken}`;
}

async function createGoogleSaveUrl(
  { db, clock, settings }: Context,
  membershipId: string,
  signer: GoogleWalletSigner,
): Promise<string> {
  const content = requireRecord(
    await findPassContent(db, eq(residentPasses.membershipId, membershipId)),
    `the Wallet code of membership ${membershipId}`,
  );
  return signer.createSaveUrl(content, {
    logoUrl: `${settings.publicUrl}/wallet/logo.png`,
    issuedAt: clock.getNow(),
  });
}
