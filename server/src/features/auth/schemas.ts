import { z } from 'zod';
import { emailSchema } from '../../http/schemas.js';
import { userSchema } from '../users/schemas.js';

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  signInCode: z
    .string()
    .transform((code) => code.replace(/\s/g, ''))
    .pipe(z.string().regex(/^\d{6}$/)),
});

export const sessionSchema = z
  .object({ sessionToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });
