import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage, hasErrorCode } from '../../../api';
import { Banner, Button, FormTextField, TextButton } from '../../../components';
import { useServices } from '../../../services';
import { minHeights, spacing } from '../../../theme';
import { BrandHero } from '../components/brand-hero';
import { useBrowserSignIn } from '../hooks/use-browser-sign-in';
import { useRequestCode } from '../hooks/use-request-code';
import { emailFormSchema } from '../schemas';

/** Keeps the submit button, which follows the field, above the keyboard. */
const KEYBOARD_OFFSET = minHeights.button + 2 * spacing.xxl;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const { apiUrl, browser, reportError } = useServices();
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

  const error = requestCode.error ?? browserSignIn.error;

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
      <View style={styles.spaceAbove} />
      <BrandHero />
      <View style={styles.form}>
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
        {error && (
          <Banner
            tone="danger"
            icon="alert-circle"
            message={
              hasErrorCode(error, 'invalid_code')
                ? t('signIn.browserFailed')
                : getErrorMessage(error)
            }
          />
        )}
        <Button
          label={t('signIn.submit')}
          isBusy={requestCode.isPending}
          onPress={() => void submitEmail()}
        />
        <Button
          label={t('signIn.useBrowser')}
          variant="plain"
          isBusy={browserSignIn.isPending}
          onPress={signInWithBrowser}
        />
      </View>
      <View style={styles.spaceBelow} />
      <TextButton
        label={t('signIn.privacy')}
        size="compact"
        color="textSecondary"
        onPress={() =>
          void browser.openPage(`${apiUrl}/privacy`).catch(reportError)
        }
      />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenEdge },
  spaceAbove: { flexGrow: 1 },
  spaceBelow: { flexGrow: 2 },
  form: { gap: spacing.md, marginTop: spacing.xxl + spacing.lg },
});
