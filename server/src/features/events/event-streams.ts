import { createSession, type Session } from 'better-sse';
import { eq } from 'drizzle-orm';
import type { Request, Response } from 'express';
import { SECOND_MS } from '../../clock.js';
import type { NotificationListener } from '../../db/notifications.js';
import { gateEvents } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import { listEventViewers, redactEvent } from './event-visibility.js';
import { selectEvents } from './select-events.js';

const KEEP_ALIVE_INTERVAL_MS = 15_000;
const KEEP_ALIVE_COMMENT = ':\n\n';
const MAX_STREAMS_PER_USER = 10;
/** A client that falls this far behind is disconnected, and refetches when it returns. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

interface EventStream {
  communityId: string;
  membershipId: string;
  userId: string;
  sessionId: string;
  sseSession: Session;
  response: Response;
  keepAliveTimer: NodeJS.Timeout;
}

/**
 * This instance's open SSE streams. There is no replay: a stream that may have
 * missed an event is closed, and its client refetches after stream_ready.
 */
export class EventStreams {
  private readonly streams = new Set<EventStream>();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly listener: NotificationListener,
  ) {
    listener.on('gate_event', ({ communityId, eventId }) => {
      this.deliverEvent(communityId, eventId).catch((error: unknown) => {
        dependencies.logger.warn(
          { err: error, eventId },
          'streaming an event failed',
        );
        this.closeStreams((stream) => stream.communityId === communityId);
      });
    });
    listener.on('membership_changed', ({ id }) =>
      this.closeStreams((stream) => stream.membershipId === id),
    );
    listener.on('session_ended', ({ id }) =>
      this.closeStreams((stream) => stream.sessionId === id),
    );
    listener.on('disconnected', () => this.closeAllStreams());
  }

  async openStream(
    membership: ActiveMembership,
    sessionId: string,
    request: Request,
    response: Response,
  ): Promise<void> {
    const { id: membershipId, communityId, userId } = membership;
    if (!this.listener.isConnected) {
      throw new ApiError(
        'service_unavailable',
        'the LISTEN connection is down',
      );
    }
    const userStreams = this.filterStreams(
      (stream) => stream.userId === userId,
    );
    if (userStreams.length >= MAX_STREAMS_PER_USER) {
      throw new ApiError(
        'rate_limited',
        `a user has at most ${MAX_STREAMS_PER_USER} open streams`,
        {
          retryAfterSeconds: KEEP_ALIVE_INTERVAL_MS / SECOND_MS,
        },
      );
    }
    // The library's keep-alive timer would write after response.end() and crash the process.
    const sseSession = await createSession(request, response, {
      keepAlive: null,
      headers: { 'Cache-Control': 'no-store, no-transform' },
      retry: null,
    });
    // Either can have happened during the await, and neither is signaled again.
    if (response.closed || !this.listener.isConnected) {
      response.end();
      return;
    }
    const stream: EventStream = {
      communityId,
      membershipId,
      userId,
      sessionId,
      sseSession,
      response,
      keepAliveTimer: setInterval(
        () => response.write(KEEP_ALIVE_COMMENT),
        KEEP_ALIVE_INTERVAL_MS,
      ),
    };
    this.streams.add(stream);
    sseSession.once('disconnected', () => this.closeStream(stream));
    sseSession.push({}, 'stream_ready');
  }

  closeAllStreams(): void {
    this.closeStreams(() => true);
  }

  private filterStreams(
    isMatch: (stream: EventStream) => boolean,
  ): EventStream[] {
    return [...this.streams].filter(isMatch);
  }

  private closeStreams(isMatch: (stream: EventStream) => boolean): void {
    this.filterStreams(isMatch).forEach((stream) => this.closeStream(stream));
  }

  private closeStream(stream: EventStream): void {
    this.streams.delete(stream);
    clearInterval(stream.keepAliveTimer);
    stream.response.end();
  }

  private async deliverEvent(
    communityId: string,
    eventId: string,
  ): Promise<void> {
    const isInCommunity = (stream: EventStream): boolean =>
      stream.communityId === communityId;
    if (this.filterStreams(isInCommunity).length === 0) {
      return;
    }
    const { db } = this.dependencies;
    const [[event], viewers] = await Promise.all([
      selectEvents(db, eq(gateEvents.id, eventId), 1),
      listEventViewers(db, eventId),
    ]);
    const viewersById = new Map(viewers.map((viewer) => [viewer.id, viewer]));
    const communityStreams = this.filterStreams(isInCommunity);
    for (const { membershipId, sseSession, response } of communityStreams) {
      const viewer = viewersById.get(membershipId);
      if (response.writableLength > MAX_BUFFERED_BYTES) {
        response.destroy();
      } else if (event && viewer) {
        sseSession.push(redactEvent(event, viewer), 'gate_event');
      }
    }
  }
}
