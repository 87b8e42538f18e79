export type { Membership } from './account';
export {
  useAccess,
  useAccount,
  useCurrentUser,
  useHomePath,
  useIsSignedOutByServer,
  useMembership,
  useRefreshAccount,
  useSelectCommunity,
  useSession,
} from './hooks';
export { useGetServerNow, useServerNow } from './server-clock';
export { SessionProvider } from './session-provider';
export { getResidentPassStorageKey } from './token-storage';
export { useUpdateUser } from './use-update-user';
