import { z } from 'zod';
import { parseOptionalGroup, type Environment } from '../../environment.js';

/** The app builds that may open this server's pass links. */
export interface AppLinks {
  ios?: { appId: string };
  android?: { packageName: string; certificateFingerprints: string[] };
}

const iosSchema = z.object({
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'expected <team id>.<bundle id>'),
});

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
    'expected a SHA-256 fingerprint: 32 hexadecimal bytes separated by colons',
  );

const androidSchema = z.object({
  ANDROID_PACKAGE_NAME: z.string(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprintSchema)),
});

export function loadAppLinks(environment: Environment): AppLinks {
  const ios = parseOptionalGroup(iosSchema, environment);
  const android = parseOptionalGroup(androidSchema, environment);
  return {
    ios: ios && { appId: ios.IOS_APP_ID },
    android: android && {
      packageName: android.ANDROID_PACKAGE_NAME,
      certificateFingerprints: android.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
  };
}
