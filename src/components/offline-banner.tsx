import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../api';
import { spacing } from '../theme';
import { Banner } from './banner';

/** Rendered by every screen scaffold. Empty while the server is reachable. */
export function OfflineBanner({
  detail,
}: {
  detail?: string;
}): ReactElement | null {
  const { t } = useTranslation();

  if (!useIsOffline()) {
    return null;
  }

  return (
    <Banner
      icon="cloud-offline-outline"
      message={t('offlineBanner', { detail: detail ?? t('offlineDetail') })}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screenEdge, marginVertical: spacing.xs },
});
