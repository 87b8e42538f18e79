import { z } from 'zod';
import { walletPlatform } from '../../db/schema/index.js';

export const residentPassSchema = z
  .object({
    membershipId: z.uuid(),
    secret: z.string().describe('The TOTP key, base64.'),
    walletPlatform: z
      .enum(walletPlatform.enumValues)
      .describe('The platform that the Wallet code was last issued for.'),
  })
  .meta({ id: 'ResidentPass' });

export type ResidentPass = z.infer<typeof residentPassSchema>;
