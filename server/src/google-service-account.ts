import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

/** The fields of a service account's JSON key with which an RS256 JWT is signed. */
export const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: z
    .string()
    .refine((pem) => createPrivateKey(pem).asymmetricKeyType === 'rsa'),
});
