import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { systemClock } from '../../clock.js';
import { parseOptionalGroup, type Environment } from '../../environment.js';
import { serviceAccountSchema } from '../../google-service-account.js';
import { parseKeyFile } from '../../key-file.js';
import { createApnsSender } from './apns-sender.js';
import { createFcmSender } from './fcm-sender.js';
import type { PushSender, PushSenders } from './push-sender.js';

const apnsGroupSchema = z.object({
  APNS_KEY_PATH: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_BUNDLE_ID: z.string(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']),
});

const fcmGroupSchema = z.object({ FCM_SERVICE_ACCOUNT_PATH: z.string() });

const fcmAccountSchema = serviceAccountSchema.extend({
  project_id: z.string().min(1),
});

const apnsKeySchema = z
  .string()
  .refine((pem) => createPrivateKey(pem).asymmetricKeyType === 'ec');

export function createPushSenders(environment: Environment): PushSenders {
  const apnsGroup = parseOptionalGroup(apnsGroupSchema, environment);
  const fcmGroup = parseOptionalGroup(fcmGroupSchema, environment);
  return {
    ...(apnsGroup && { ios: loadApnsSender(apnsGroup) }),
    ...(fcmGroup && { android: loadFcmSender(fcmGroup) }),
  };
}

function loadApnsSender(group: z.infer<typeof apnsGroupSchema>): PushSender {
  const key = parseKeyFile(group, 'APNS_KEY_PATH', {
    format: 'an APNs authentication key (.p8)',
    parse: (text) => apnsKeySchema.parse(text),
  });
  return createApnsSender({
    token: { key, keyId: group.APNS_KEY_ID, teamId: group.APNS_TEAM_ID },
    production: group.APNS_ENVIRONMENT === 'production',
    bundleId: group.APNS_BUNDLE_ID,
  });
}

function loadFcmSender(group: z.infer<typeof fcmGroupSchema>): PushSender {
  const account = parseKeyFile(group, 'FCM_SERVICE_ACCOUNT_PATH', {
    format:
      'a service account JSON key with project_id, client_email and an RSA private_key',
    parse: (text) => fcmAccountSchema.parse(JSON.parse(text)),
  });
  return createFcmSender({
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: account.private_key,
    clock: systemClock,
    fetch,
  });
}
