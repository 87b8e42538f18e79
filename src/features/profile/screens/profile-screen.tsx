import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../../api';
import {
  Avatar,
  FormTextField,
  IconTile,
  ListGroup,
  ListRow,
  Section,
  Text,
} from '../../../components';
import { useCurrentUser, useMembership, useUpdateUser } from '../../../session';
import { spacing } from '../../../theme';
import {
  type AccountSheetName,
  AccountSheets,
} from '../../auth/components/account-sheets';
import { SettingsForm } from '../../community/components/settings-form';
import { RECORD_RESET_OPTIONS } from '../../community/record-form';
import { profileFormSchema } from '../schemas';

function AccountActions(): ReactElement {
  const { t } = useTranslation('auth');
  const isOffline = useIsOffline();
  const [visibleSheet, setVisibleSheet] = useState<AccountSheetName | null>(
    null,
  );

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="log-out-outline" />}
          title={t('signOut.action')}
          onPress={() => setVisibleSheet('signOut')}
        />
        <ListRow
          leading={<IconTile icon="trash-outline" tone="danger" />}
          title={t('deleteAccount.action')}
          titleColor="danger"
          isDisabled={isOffline}
          onPress={() => setVisibleSheet('deleteAccount')}
        />
      </ListGroup>
      <AccountSheets
        visibleSheet={visibleSheet}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const user = useCurrentUser();
  const { community, unit, role } = useMembership();
  const update = useUpdateUser();
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    values: { name: user.name ?? '', phone: user.phone ?? '' },
    resetOptions: RECORD_RESET_OPTIONS,
  });

  return (
    <SettingsForm title={t('title')} form={form} update={update}>
      <View style={styles.identity}>
        <Avatar name={user.name ?? ''} tone="accent" size={72} />
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.email}
        >
          {user.email}
        </Text>
      </View>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth:name.label')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
      />
      <Section title={community.name} footer={t(`unitHint.${role}`)}>
        <ListGroup>
          <ListRow title={t('unit')} value={unit || t('noUnit')} />
          <ListRow title={t('role')} value={t(`auth:switcher.${role}`)} />
        </ListGroup>
      </Section>
      <AccountActions />
    </SettingsForm>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm },
  email: { alignSelf: 'stretch' },
});
