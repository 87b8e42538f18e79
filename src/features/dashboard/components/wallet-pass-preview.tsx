import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Logo, Text } from '../../../components';
import { useCurrentUser, useMembership } from '../../../session';
import { createThemedStyles, radii, spacing } from '../../../theme';

/** A picture of the Wallet pass. The app never holds its code, so an icon stands for it. */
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
        <View style={styles.code}>
          <Icon name="qr-code" size={56} color="codeForeground" />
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
  code: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.codeBackground,
  },
}));
