import { create } from 'zustand';

export type StreamStatus = 'connecting' | 'live' | 'reconnecting';

/** Written by `EventStreamConnection` only. */
export const useStreamStatus = create<StreamStatus>(() => 'connecting');
