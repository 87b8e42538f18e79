import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, CodeInput, FormScreen, Text } from '../../../components';
import { minHeights, spacing, useTheme } from '../../../theme';
import { ResendCode } from '../components/resend-code';
import { StepHeading } from '../components/step-heading';
import { useCodeSignIn } from '../hooks/use-code-sign-in';

const CODE_LENGTH = 6;

export function CodeScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeForm email={email} /> : <Redirect href="/sign-in" />;
}

/** Takes the address as a prop, since `Trans` would parse an interpolated value as markup. */
function EmailText({ email }: { email: string }): ReactElement {
  return <Text variant="bodyStrong">{email}</Text>;
}

function CodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const signIn = useCodeSignIn(email);

  return (
    <FormScreen offlineDetail={t('signIn.offlineDetail')}>
      <StepHeading title={t('code.title')}>
        <Trans
          t={t}
          i18nKey="code.instructions"
          components={{ email: <EmailText email={email} /> }}
        />
      </StepHeading>
      <CodeInput
        label={t('code.label')}
        length={CODE_LENGTH}
        kind="digits"
        autoFocus
        value={signIn.code}
        error={signIn.codeError}
        onChangeText={signIn.changeCode}
        onComplete={signIn.submitCode}
      />
      {signIn.requestError ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={signIn.requestError}
          action={{
            label: t('common:retry'),
            onPress: () => signIn.submitCode(signIn.code),
          }}
        />
      ) : null}
      {signIn.isVerifying ? (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text variant="caption" color="textSecondary">
            {t('code.verifying')}
          </Text>
        </View>
      ) : (
        <ResendCode
          sentAtMs={signIn.sentAtMs}
          hasEnteredCode={Boolean(signIn.code || signIn.codeError)}
          isBusy={signIn.isResending}
          error={signIn.resendError}
          onResend={signIn.resendCode}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: minHeights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
