import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo, Text } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** An example of a guest's arrival, drawn like the system's banner. */
export function NotificationPreview(): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();

  return (
    <View accessible style={styles.banner}>
      <Logo size={38} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="captionStrong" style={styles.title}>
            {t('preview.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('preview.label')}
          </Text>
        </View>
        <Text variant="caption">{t('preview.body')}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1, gap: 2 },
  // When the two do not fit on one line, the label wraps above the title.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
}));
