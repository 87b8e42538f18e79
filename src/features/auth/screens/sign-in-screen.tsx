import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOffline } from '../../../api';
import { Button, FormTextField, TextButton } from '../../../components';
import { minHeights, spacing } from '../../../theme';
import { BrandHero } from '../components/brand-hero';
import { SignInNotice } from '../components/sign-in-notice';
import { useBrowserSignIn } from '../hooks/use-browser-sign-in';
import { useOpenPrivacyPage } from '../hooks/use-open-privacy-page';
import { useRequestCode } from '../hooks/use-request-code';
import { emailFormSchema } from '../schemas';

/** Keeps the submit button, which follows the field, above the keyboard. */
const KEYBOARD_OFFSET = minHeights.button + 2 * spacing.xxl;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const isOffline = useIsOffline();
  const openPrivacyPage = useOpenPrivacyPage();
  const requestCode = useRequestCode();
  const browserSignIn = useBrowserSignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (requestCode.isPending) {
      return;
    }
    browserSignIn.reset();
    requestCode.mutate(email, {
      onSuccess: () =>
        router.navigate({ pathname: '/sign-in/code', params: { email } }),
    });
  });

  function signInWithBrowser(): void {
    requestCode.reset();
    browserSignIn.mutate();
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: insets.top + spacing.xxl,
          paddingBottom: insets.bottom + spacing.sm,
        },
      ]}
    >
      <View style={styles.topSpacer} />
      <BrandHero />
      <View style={styles.form}>
        <SignInNotice error={requestCode.error ?? browserSignIn.error} />
        <FormTextField
          control={control}
          name="email"
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => void submitEmail()}
        />
        <Button
          label={t('signIn.submit')}
          isBusy={requestCode.isPending}
          onPress={() => void submitEmail()}
        />
        <Button
          label={t('signIn.useBrowser')}
          variant="plain"
          isBusy={browserSignIn.isPending}
          isDisabled={isOffline}
          onPress={signInWithBrowser}
        />
      </View>
      <View style={styles.bottomSpacer} />
      <TextButton
        label={t('signIn.privacy')}
        size="compact"
        color="textSecondary"
        onPress={openPrivacyPage}
      />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenEdge },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
  form: { gap: spacing.md, marginTop: spacing.xxl + spacing.lg },
});
