import type { Schemas } from '../../api';
import type { Services } from '../../services';
import { getResidentPassStorageKey } from '../../session';

export const secretKeys = {
  all: (communityId: string) => [communityId, 'residentSecret'] as const,
  server: (communityId: string) =>
    [communityId, 'residentSecret', 'server'] as const,
  storage: (communityId: string) =>
    [communityId, 'residentSecret', 'storage'] as const,
};

/** A keychain failure is reported and not thrown: the code works until the app exits. */
export async function storeSecret(
  { secureStorage, reportError }: Services,
  { membershipId, secret }: Schemas['ResidentPass'],
): Promise<void> {
  await secureStorage
    .setItem(getResidentPassStorageKey(membershipId), secret)
    .catch(reportError);
}
