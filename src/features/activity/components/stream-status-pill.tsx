import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../../api';
import { Pill } from '../../../components';
import type { Tone } from '../../../theme';
import { type StreamStatus, useStreamStatus } from '../stream/stream-status';

const statusTones: Record<StreamStatus, Tone> = {
  connecting: 'neutral',
  live: 'success',
  reconnecting: 'warning',
};

/** Renders nothing while offline, when the screen shows the Offline banner. */
export function StreamStatusPill(): ReactElement | null {
  const { t } = useTranslation('activity');
  const status = useStreamStatus();

  return useIsOffline() ? null : (
    <View style={styles.row}>
      <Pill label={t(`streamStatus.${status}`)} tone={statusTones[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at the width of its label inside a column.
  row: { flexDirection: 'row' },
});
