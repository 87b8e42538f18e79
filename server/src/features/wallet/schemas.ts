import { z } from 'zod';

export const createWalletLinkSchema = z.object({
  platform: z.enum(['apple', 'google']),
});

export type WalletPlatform = z.infer<typeof createWalletLinkSchema>['platform'];

export const walletLinkSchema = z
  .object({
    url: z
      .url()
      .describe(
        'Open in the system browser. An Apple link is valid for 5 minutes.',
      ),
  })
  .meta({ id: 'WalletLink' });
