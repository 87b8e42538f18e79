import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../../api';
import {
  Banner,
  Button,
  IconTile,
  ListGroup,
  ListRow,
  ScreenScrollView,
  StackScreen,
} from '../../../components';
import { useAccount } from '../../../session';
import { RegenerateSection } from '../components/regenerate-section';
import { WalletPassPreview } from '../components/wallet-pass-preview';
import { useAddToWallet, WALLET_PLATFORM } from '../hooks/use-add-to-wallet';

export function WalletScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const isOffline = useIsOffline();
  const isConfigured = useAccount().walletPlatforms.includes(WALLET_PLATFORM);
  const { addToWallet, isAdding } = useAddToWallet();

  return (
    <StackScreen title={t('wallet.title')} offlineDetail={t('offlineDetail')}>
      <ScreenScrollView>
        <WalletPassPreview />
        <ListGroup>
          <ListRow
            leading={<IconTile icon="flash-outline" tone="accent" />}
            title={t('wallet.signalTitle')}
            subtitle={t('wallet.signalMessage')}
          />
          <ListRow
            leading={<IconTile icon="shield-checkmark-outline" tone="accent" />}
            title={t('wallet.privateTitle')}
            subtitle={t('wallet.privateMessage')}
          />
        </ListGroup>
        {isConfigured ? (
          <Button
            label={t(`wallet.addTo.${WALLET_PLATFORM}`)}
            icon="wallet-outline"
            isBusy={isAdding}
            isDisabled={isOffline}
            onPress={addToWallet}
          />
        ) : (
          <Banner
            tone="info"
            icon="information-circle-outline"
            message={t('wallet.notConfigured')}
          />
        )}
        <RegenerateSection />
      </ScreenScrollView>
    </StackScreen>
  );
}
