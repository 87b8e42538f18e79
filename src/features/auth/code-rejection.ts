const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPTS_PER_CODE = 5;

/** What the app has observed since it requested the current sign-in code. */
export interface CodeHistory {
  sentAtMs: number;
  rejectionCount: number;
  /** True after an attempt that failed without a rejection, and may have consumed the code. */
  hasInterruptedAttempt: boolean;
}

export function createCodeHistory(sentAtMs: number): CodeHistory {
  return { sentAtMs, rejectionCount: 0, hasInterruptedAttempt: false };
}

/** Infers the cause of an invalid_code response, which the server does not disclose. */
export function getRejectionReason(
  { sentAtMs, rejectionCount, hasInterruptedAttempt }: CodeHistory,
  nowMs: number,
): 'expired' | 'attemptsExhausted' | 'possiblyUsed' | 'mismatch' {
  if (nowMs - sentAtMs >= CODE_LIFETIME_MS) {
    return 'expired';
  }
  if (rejectionCount >= MAX_ATTEMPTS_PER_CODE) {
    return 'attemptsExhausted';
  }
  return hasInterruptedAttempt ? 'possiblyUsed' : 'mismatch';
}
