import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  QueryFallback,
  ScreenScrollView,
  TabScreen,
} from '../../../components';
import { useSession } from '../../../session';

/** Shown to a signed-in user only while no account is cached. */
export function AccountLoadingScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const session = useSession();
  const accountQuery = useQuery(session.accountQuery);

  return (
    <TabScreen>
      <ScreenScrollView>
        <QueryFallback query={accountQuery} />
        {(accountQuery.isError || accountQuery.isPaused) && (
          <Button
            label={t('signOut.action')}
            variant="plain"
            onPress={() => void session.signOut()}
          />
        )}
      </ScreenScrollView>
    </TabScreen>
  );
}
