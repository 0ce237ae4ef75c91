import { create } from 'zustand';

interface SentCode {
  email: string;
  /** The time from which the server sends another code to `email`. */
  resendAtMs: number;
}

/** The latest code that was mailed and not yet used. */
export const useSentCodeStore = create<{ sentCode: SentCode | null }>(() => ({ sentCode: null }));

export function getResendDelaySeconds(
  sentCode: SentCode | null,
  email: string,
  nowMs: number,
): number {
  if (sentCode?.email.toLowerCase() !== email.toLowerCase()) return 0;
  return Math.max(0, Math.ceil((sentCode.resendAtMs - nowMs) / 1000));
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
