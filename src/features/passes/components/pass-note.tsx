import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Text } from '../../../components';
import { spacing } from '../../../theme';

export function PassNote({ note }: { note: string }): ReactElement {
  const { t } = useTranslation('passes');

  return (
    <Card style={styles.card}>
      <IconTile icon="document-text-outline" />
      <View style={styles.texts}>
        <Text selectable>{note}</Text>
        <Text variant="caption" color="textSecondary">
          {t('detail.noteCaption')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
