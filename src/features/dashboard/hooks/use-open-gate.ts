import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getErrorMessage,
  hasErrorCode,
  type Schemas,
  useApi,
} from '../../../api';
import { showToast } from '../../../components';
import { useServices } from '../../../services';
import { useGetServerNow, useMembership } from '../../../session';
import { eventKeys } from '../../activity/query-keys';
import { useStreamStatus } from '../../activity/stream/stream-status';
import { useTrackUsage } from '../../usage/use-track-usage';

const COOLDOWN_SECONDS = 5;
/** How long the advice after a failure stays on screen. */
const RESULT_LIFETIME_SECONDS = 30;

type Gate = Schemas['Gate'];

/** `unanswered` means that no response arrived, so the gate may have opened. */
export type OpenPhase = 'idle' | 'opening' | 'opened' | 'failed' | 'unanswered';

interface OpenAttempt {
  gate: Gate;
  /** Absent while the request is pending. */
  result?: { error: Error | null; settledAtMs: number };
}

interface OpenGateState {
  openGate: (gate: Gate) => void;
  /** Returns to `idle` when the cooldown ends. */
  phase: OpenPhase;
  cooldownSeconds: number;
  /** The gate and the failure of the latest request. */
  requestedGate: Gate | undefined;
  error: Error | null;
}

export function isUnanswered(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'unreachable');
}

function getPhase(
  attempt: OpenAttempt | undefined,
  cooldownSeconds: number,
): OpenPhase {
  if (attempt && !attempt.result) {
    return 'opening';
  }
  if (cooldownSeconds === 0) {
    return 'idle';
  }
  const error = attempt?.result?.error;
  if (!error) {
    return 'opened';
  }
  return isUnanswered(error) ? 'unanswered' : 'failed';
}

/** Absolute, so that setting the phone's clock back cannot extend the cooldown. */
function getAgeSeconds(settledAtMs: number, nowMs: number): number {
  return Math.round(Math.abs(nowMs - settledAtMs) / 1000);
}

/** Sends one request per tap. A request is never queued or retried. */
export function useOpenGate(): OpenGateState {
  const { t } = useTranslation('dashboard');
  const api = useApi();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const { communityId } = useMembership();
  const getServerNow = useGetServerNow();
  const trackUsage = useTrackUsage();
  const [attempt, setAttempt] = useState<OpenAttempt>();
  const settledAtMs = attempt?.result?.settledAtMs;
  const [nowMs, setNowMs] = useState(0);

  function getResultTitle(error: Error | null): string {
    if (!error) {
      return t('open.opened');
    }
    // The general message for these errors asks for a retry, although the gate may be open.
    return isUnanswered(error) ? t('open.unconfirmed') : getErrorMessage(error);
  }

  const mutationKey = [communityId, 'openGate'];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (gate: Gate) =>
      api.post('/gates/{gateId}/open', {
        params: { path: { gateId: gate.id } },
        body: { requestedAt: getServerNow().toISOString() },
      }),
    onSettled: (_command, error, gate) => {
      setAttempt({ gate, result: { error, settledAtMs: Date.now() } });
      setNowMs(Date.now());
      haptics.play(error ? 'error' : 'success');
      showToast({
        tone: error ? 'danger' : 'success',
        title: getResultTitle(error),
        message: gate.name,
      });
      // A failure can mean that the controller's status has changed.
      if (error) {
        void queryClient.invalidateQueries({
          queryKey: [communityId, 'gates'],
        });
      }
      // A live stream delivers the request's event.
      if (useStreamStatus.getState() !== 'live') {
        void queryClient.invalidateQueries({
          queryKey: eventKeys.lists(communityId),
        });
      }
    },
  });

  useEffect(() => {
    if (settledAtMs === undefined) {
      return undefined;
    }
    const timer = setInterval(() => {
      setNowMs(Date.now());
      if (getAgeSeconds(settledAtMs, Date.now()) >= RESULT_LIFETIME_SECONDS) {
        setAttempt(undefined);
      }
    }, 1000);
    return () => clearInterval(timer);
  }, [settledAtMs]);

  function openGate(gate: Gate): void {
    // A second tap can arrive before the button renders as disabled.
    if (queryClient.isMutating({ mutationKey }) > 0) {
      return;
    }
    haptics.play('impact');
    setAttempt({ gate });
    mutate(gate);
    trackUsage('gate_open_tapped');
  }

  const cooldownSeconds =
    settledAtMs === undefined
      ? 0
      : Math.max(0, COOLDOWN_SECONDS - getAgeSeconds(settledAtMs, nowMs));

  return {
    openGate,
    phase: getPhase(attempt, cooldownSeconds),
    cooldownSeconds,
    requestedGate: attempt?.gate,
    error: attempt?.result?.error ?? null,
  };
}
