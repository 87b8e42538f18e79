import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode, useAnonymousApi } from '../../../api';
import { showToast } from '../../../components';
import { useSession } from '../../../session';
import { useRequestCode } from './use-request-code';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPTS_PER_CODE = 5;

interface CodeSignIn {
  code: string;
  changeCode: (code: string) => void;
  submitCode: (code: string) => void;
  isVerifying: boolean;
  /** Why the server refused the code. */
  codeError?: string;
  /** Why the code could not be checked. It stays entered, for a retry. */
  requestError?: string;
  sentAtMs: number;
  resendCode: () => void;
  isResending: boolean;
  resendError?: string;
}

export function useCodeSignIn(email: string): CodeSignIn {
  const { t } = useTranslation('auth');
  const api = useAnonymousApi();
  const session = useSession();
  const resend = useRequestCode();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [sentCode, setSentCode] = useState(() => ({
    sentAtMs: Date.now(),
    refusalCount: 0,
  }));

  // The server answers invalid_code for a wrong, an expired and a spent code alike.
  function describeRefusal(error: Error, refusalCount: number): string {
    if (Date.now() - sentCode.sentAtMs >= CODE_LIFETIME_MS) {
      return t('code.expired');
    }
    return refusalCount >= MAX_ATTEMPTS_PER_CODE
      ? t('code.spent')
      : getErrorMessage(error);
  }

  const verify = useMutation({
    mutationFn: async (signInCode: string) => {
      const { sessionToken } = await api.post('/auth/verify', {
        body: { email, signInCode },
      });
      await session.signIn(sessionToken);
    },
    onError: (error) => {
      if (hasErrorCode(error, 'invalid_code')) {
        const refusalCount = sentCode.refusalCount + 1;
        setSentCode({ ...sentCode, refusalCount });
        setCodeError(describeRefusal(error, refusalCount));
        setCode('');
      }
    },
  });

  function changeCode(nextCode: string): void {
    if (!verify.isPending) {
      setCode(nextCode);
      setCodeError(undefined);
      verify.reset();
    }
  }

  function submitCode(completeCode: string): void {
    if (!verify.isPending) {
      verify.mutate(completeCode);
    }
  }

  function resendCode(): void {
    resend.mutate(email, {
      onSuccess: () => {
        setSentCode({ sentAtMs: Date.now(), refusalCount: 0 });
        changeCode('');
        showToast({
          tone: 'success',
          title: t('code.resent'),
          message: t('code.resentDetail'),
        });
      },
    });
  }

  return {
    code,
    changeCode,
    submitCode,
    isVerifying: verify.isPending,
    codeError,
    requestError:
      verify.error && !codeError ? getErrorMessage(verify.error) : undefined,
    sentAtMs: sentCode.sentAtMs,
    resendCode,
    isResending: resend.isPending,
    resendError: resend.error ? getErrorMessage(resend.error) : undefined,
  };
}
