import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage, hasErrorCode } from '../../../api';
import { useServices } from '../../../services';
import { PAIRING_CODE_LENGTH, parsePairingCode } from '../pairing-code';
import { usePairController } from './use-gate-mutations';

type CameraState = 'off' | 'on' | 'denied';

export interface Pairing {
  cameraState: CameraState;
  code: string;
  /** What is wrong with `code`. */
  codeError: string | undefined;
  /** A failure that says nothing about `code`. */
  requestError: string | undefined;
  isPending: boolean;
  isPaired: boolean;
  setCameraState: (cameraState: CameraState) => void;
  changeCode: (code: string) => void;
  submitCode: (code: string) => void;
}

export function usePairing(gateId: string): Pairing {
  const { t } = useTranslation('community');
  const { haptics } = useServices();
  const mutation = usePairController(gateId);
  const [cameraState, setCameraState] = useState<CameraState>('off');
  const [code, setCode] = useState('');
  const [formatError, setFormatError] = useState<string>();
  const failure = mutation.error ? getErrorMessage(mutation.error) : undefined;
  const isCodeRefused = hasErrorCode(mutation.error, 'invalid_pairing_code');

  function changeCode(nextCode: string): void {
    if (mutation.isPending) {
      return;
    }
    setCode(nextCode);
    setFormatError(undefined);
    mutation.reset();
  }

  function submitCode(text: string): void {
    if (mutation.isPending) {
      return;
    }
    // A malformed code is not sent, since the server limits pairing attempts.
    const pairingCode = parsePairingCode(text);
    if (!pairingCode) {
      setFormatError(
        text.length < PAIRING_CODE_LENGTH
          ? t('pair.incompleteCode')
          : t('pair.impossibleCode'),
      );
      return;
    }
    Keyboard.dismiss();
    mutation.mutate(pairingCode, {
      onSuccess: () => haptics.play('success'),
      onError: () => haptics.play('error'),
    });
  }

  return {
    cameraState,
    code,
    codeError: isCodeRefused ? failure : formatError,
    requestError: isCodeRefused ? undefined : failure,
    isPending: mutation.isPending,
    isPaired: mutation.isSuccess,
    setCameraState,
    changeCode,
    submitCode,
  };
}
