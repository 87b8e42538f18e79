import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode, useAnonymousApi } from '../../../api';
import { showToast } from '../../../components';
import { useSession } from '../../../session';
import { createCodeHistory, getRejectionReason } from '../code-rejection';
import { useRequestCode } from './use-request-code';

interface CodeSignIn {
  code: string;
  changeCode: (code: string) => void;
  submitCode: (code: string) => void;
  isVerifying: boolean;
  /** Why the server rejected the code. */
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
  const codeRequest = useRequestCode();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [history, setHistory] = useState(() => createCodeHistory(Date.now()));

  function handleVerificationError(error: Error): void {
    if (!hasErrorCode(error, 'invalid_code')) {
      setHistory({ ...history, hasInterruptedAttempt: true });
      return;
    }
    const nextHistory = {
      ...history,
      rejectionCount: history.rejectionCount + 1,
    };
    setHistory(nextHistory);
    setCodeError(
      t(`code.rejection.${getRejectionReason(nextHistory, Date.now())}`),
    );
    setCode('');
  }

  const verification = useMutation({
    mutationFn: async (signInCode: string) => {
      const { sessionToken } = await api.post('/auth/verify', {
        body: { email, signInCode },
      });
      await session.signIn(sessionToken);
    },
    onError: handleVerificationError,
  });

  function changeCode(nextCode: string): void {
    if (!verification.isPending) {
      setCode(nextCode);
      setCodeError(undefined);
      verification.reset();
    }
  }

  function submitCode(completeCode: string): void {
    if (!verification.isPending) {
      verification.mutate(completeCode);
    }
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => {
        setHistory(createCodeHistory(Date.now()));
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
    isVerifying: verification.isPending,
    codeError,
    requestError:
      verification.error && !codeError
        ? getErrorMessage(verification.error)
        : undefined,
    sentAtMs: history.sentAtMs,
    resendCode,
    isResending: codeRequest.isPending,
    resendError: codeRequest.error
      ? getErrorMessage(codeRequest.error)
      : undefined,
  };
}
