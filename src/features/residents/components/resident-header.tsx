import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api';
import { Avatar, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatResidentUnit, getDisplayName } from '../format-resident';
import { ResidentStatusPill } from './resident-status-pill';

export function ResidentHeader({
  resident,
}: {
  resident: Schemas['Resident'];
}): ReactElement {
  const { t } = useTranslation('residents');
  const name = getDisplayName(resident);

  return (
    <View style={styles.header}>
      <Avatar name={name} size={80} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {name}
        </Text>
        <Text color="textSecondary" align="center">
          {`${formatResidentUnit(resident.unit)} · ${t(`role.${resident.role}`)}`}
        </Text>
      </View>
      <ResidentStatusPill resident={resident} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  texts: { alignSelf: 'stretch', gap: 2 },
});
