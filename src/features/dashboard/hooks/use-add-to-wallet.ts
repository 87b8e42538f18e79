import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getErrorMessage, useApi } from '../../../api';
import { showToast } from '../../../components';
import { useServices } from '../../../services';
import { useTrackUsage } from '../../usage/use-track-usage';

export const WALLET_PLATFORM = Platform.OS === 'android' ? 'google' : 'apple';

export function useAddToWallet(): {
  addToWallet: () => void;
  isAdding: boolean;
} {
  const { t } = useTranslation('dashboard');
  const api = useApi();
  const { browser } = useServices();
  const trackUsage = useTrackUsage();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const { url } = await api.post('/wallet/pass', {
        body: { platform: WALLET_PLATFORM },
      });
      await browser.openUrl(url);
    },
    onSuccess: () => trackUsage('wallet_pass_added'),
    onError: (error) =>
      showToast({
        tone: 'danger',
        title: t('wallet.addFailed'),
        message: getErrorMessage(error),
      }),
  });

  return { addToWallet: () => mutate(), isAdding: isPending };
}
