import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../../api';
import {
  Button,
  EmptyState,
  ScreenScrollView,
  showToast,
  StackScreen,
  useDestination,
} from '../../../components';
import { useServices } from '../../../services';
import { useAccess, useRefreshAccount } from '../../../session';
import { PassSkeleton } from '../components/pass-skeleton';

function VisitorPageLauncher({ token }: { token: string }): ReactElement {
  const { t } = useTranslation('passes');
  const { apiUrl, browser } = useServices();

  const openVisitorPage = useCallback(() => {
    browser
      .openPage(`${apiUrl}/p/${encodeURIComponent(token)}`)
      .catch(() => showToast({ tone: 'danger', title: t('link.openFailed') }));
  }, [apiUrl, browser, t, token]);

  useEffect(openVisitorPage, [openVisitorPage]);

  return (
    <>
      <EmptyState
        icon="ticket-outline"
        title={t('link.title')}
        message={t('link.message')}
      />
      <Button
        label={t('link.open')}
        icon="open-outline"
        onPress={openVisitorPage}
      />
    </>
  );
}

function PassRedirect({
  passId,
  communityId,
}: {
  passId: string;
  communityId: string;
}): ReactElement {
  const { openDestination } = useDestination();

  useEffect(
    () => openDestination({ communityId, path: `/passes/${passId}` }),
    [communityId, openDestination, passId],
  );

  return <PassSkeleton />;
}

/** Opens a shared link: Pass detail for its creator or a manager, the visitor page for anyone else. */
export function PassLinkScreen(): ReactElement {
  const { t } = useTranslation('passes');
  const api = useApi();
  const { token } = useLocalSearchParams<{ token: string }>();
  const { isSignedIn } = useAccess();
  const refreshAccount = useRefreshAccount();

  const lookup = useQuery({
    queryKey: ['pass-link', token],
    queryFn: async ({ signal }) => {
      const [passReference] = await Promise.all([
        api.post('/passes/lookup', { body: { token }, signal }),
        // The cached account can lack a community that the user joined on another phone.
        refreshAccount(),
      ]);
      return passReference;
    },
    enabled: isSignedIn,
    // One attempt, also while offline: any failure leads to the visitor page.
    networkMode: 'always',
    refetchOnWindowFocus: false,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  return (
    <StackScreen title={t('detail.title')}>
      <ScreenScrollView>
        {lookup.isLoading && <PassSkeleton />}
        {lookup.isSuccess && <PassRedirect {...lookup.data} />}
        {(!isSignedIn || lookup.isError) && (
          <VisitorPageLauncher token={token} />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
