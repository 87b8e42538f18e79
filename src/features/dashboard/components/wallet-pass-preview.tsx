import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Logo, Text } from '../../../components';
import { useCurrentUser, useMembership } from '../../../session';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** A picture of the Wallet pass. It has no QR code, which only the pass itself carries. */
export function WalletPassPreview(): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const { name } = useCurrentUser();
  const { community, unit } = useMembership();

  return (
    <View accessible style={styles.pass}>
      <View style={styles.header}>
        <Logo size={32} />
        <Text
          variant="bodyStrong"
          color="onFill"
          numberOfLines={1}
          style={styles.flexible}
        >
          {community.name}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={[styles.flexible, styles.fields]}>
          <PassField label={t('wallet.previewLabel')} value={name ?? ''} />
          {unit ? (
            <PassField label={t('wallet.unitLabel')} value={unit} />
          ) : null}
        </View>
        <View style={styles.watermark}>
          <Icon name="wallet-outline" size={64} color="onFill" />
        </View>
      </View>
    </View>
  );
}

function PassField({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <View>
      <Text variant="label" color="onFill">
        {label}
      </Text>
      <Text variant="heading" color="onFill" numberOfLines={2}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pass: {
    gap: spacing.xl,
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
    boxShadow: `0 10px 28px ${colors.glow}`,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  flexible: { flex: 1 },
  fields: { gap: spacing.md },
  watermark: { opacity: 0.28 },
}));
