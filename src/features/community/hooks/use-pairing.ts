import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage, hasErrorCode, type Schemas } from '../../../api';
import { useServices } from '../../../services';
import { PAIRING_CODE_LENGTH, parsePairingCode } from '../pairing-code';
import { usePairController } from './use-gate-mutations';

type CameraState = 'off' | 'on' | 'denied';

export interface Pairing {
  cameraState: CameraState;
  code: string;
  /** A validation error of `code`, from the app or the server. */
  codeError: string | undefined;
  /** A request failure that is unrelated to `code`. */
  requestError: string | undefined;
  isPending: boolean;
  isPaired: boolean;
  setCameraState: (cameraState: CameraState) => void;
  changeCode: (code: string) => void;
  submitCode: (code: string) => void;
}

export function usePairing(gate: Schemas['Gate']): Pairing {
  const { t } = useTranslation('community');
  const { haptics } = useServices();
  const mutation = usePairController(gate.id);
  const [cameraState, setCameraState] = useState<CameraState>('off');
  const [code, setCode] = useState('');
  const [formatError, setFormatError] = useState<string>();
  const [gateAtSubmit, setGateAtSubmit] = useState<Schemas['Gate']>();
  // A request that timed out may have succeeded, and its code is single-use.
  const hasNewController =
    gateAtSubmit !== undefined &&
    gate.controllerId !== null &&
    gate.controllerId !== gateAtSubmit.controllerId;
  const isPaired = mutation.isSuccess || hasNewController;
  const errorMessage =
    mutation.error && !isPaired ? getErrorMessage(mutation.error) : undefined;
  const isCodeRejected = hasErrorCode(mutation.error, 'invalid_pairing_code');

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
    setGateAtSubmit(gate);
    mutation.mutate(pairingCode, {
      onSuccess: () => haptics.play('success'),
      onError: () => haptics.play('error'),
    });
  }

  return {
    cameraState,
    code,
    codeError: isCodeRejected ? errorMessage : formatError,
    requestError: isCodeRejected ? undefined : errorMessage,
    isPending: mutation.isPending,
    isPaired,
    setCameraState,
    changeCode,
    submitCode,
  };
}
