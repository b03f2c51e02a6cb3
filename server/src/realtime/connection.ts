import type { WebSocket } from 'ws';

import type { Dependencies } from '../dependencies.ts';
import { authenticateToken } from '../features/auth/sessions.ts';
import { parseJson } from '../parse-json.ts';
import type { PayloadListener, Topic } from './event-bus.ts';
import { type ClientFrame, clientFrameSchema, type ServerEvent } from './schemas.ts';

const HEARTBEAT_INTERVAL_MS = 25_000;
const MAX_TOPIC_COUNT = 1000;
const MAX_FRAMES_PER_HEARTBEAT = 200;
const MAX_BUFFERED_BYTES = 256 * 1024;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

/** The topics that `token` may receive at this moment; none when it is invalid. */
async function listPrivateTopics(dependencies: Dependencies, token: string): Promise<Topic[]> {
  const session = await authenticateToken(dependencies, token);
  if (!session) return [];
  const userTopic: Topic = `user:${session.user.id}`;
  return session.user.isModerator ? [userTopic, 'moderators'] : [userTopic];
}

/** Handles the frames, subscriptions and heartbeat of one socket until it closes. */
export function serveConnection(dependencies: Dependencies, socket: WebSocket): void {
  const { eventBus, logger } = dependencies;
  const listenerByTopic = new Map<Topic, PayloadListener>();
  let hasSentToken = false;
  let hasAnsweredPing = true;
  let frameCount = 0;

  function sendPayload(payload: Buffer): void {
    // A client that stops reading would otherwise hold an unbounded queue. It catches up over HTTP.
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(payload, { binary: false });
  }

  function sendEvent(event: ServerEvent): void {
    sendPayload(Buffer.from(JSON.stringify(event)));
  }

  function rejectClient(reason: string): void {
    socket.close(POLICY_VIOLATION_CLOSE_CODE, reason);
  }

  function closeOnError(error: unknown): void {
    logger.error({ err: error }, 'WebSocket authentication failed');
    socket.close(INTERNAL_ERROR_CLOSE_CODE, 'Unexpected server error');
  }

  function addTopic(topic: Topic, listener: PayloadListener): void {
    if (socket.readyState !== socket.OPEN || listenerByTopic.has(topic)) return;
    listenerByTopic.set(topic, listener);
    eventBus.addListener(topic, listener);
    if (listenerByTopic.size > MAX_TOPIC_COUNT) {
      rejectClient(`More than ${MAX_TOPIC_COUNT} subscriptions`);
    }
  }

  function removeTopic(topic: Topic): void {
    const listener = listenerByTopic.get(topic);
    if (listener) eventBus.removeListener(topic, listener);
    listenerByTopic.delete(topic);
  }

  /** Checks the session for each event, so that a sign-out on any instance applies at once. */
  async function sendPrivatePayload(token: string, topic: Topic, payload: Buffer): Promise<void> {
    const topics = await listPrivateTopics(dependencies, token);
    if (topics.includes(topic)) sendPayload(payload);
    else removeTopic(topic);
    if (topics.length === 0) sendEvent({ type: 'unauthenticated' });
  }

  async function authenticateSocket(token: string): Promise<void> {
    const topics = await listPrivateTopics(dependencies, token);
    for (const topic of topics) {
      addTopic(topic, (payload) => {
        sendPrivatePayload(token, topic, payload).catch(closeOnError);
      });
    }
    sendEvent({ type: topics.length > 0 ? 'authenticated' : 'unauthenticated' });
  }

  function handleFrame(frame: ClientFrame): void {
    switch (frame.type) {
      case 'subscribe':
        for (const spotId of frame.spotIds) addTopic(`${frame.channel}:${spotId}`, sendPayload);
        sendEvent({ ...frame, type: 'subscribed' });
        break;
      case 'unsubscribe':
        for (const spotId of frame.spotIds) removeTopic(`${frame.channel}:${spotId}`);
        break;
      case 'authenticate':
        if (hasSentToken) rejectClient('More than 1 authenticate frame');
        else authenticateSocket(frame.token).catch(closeOnError);
        hasSentToken = true;
        break;
    }
  }

  function handleMessage(data: Buffer): void {
    if (socket.readyState !== socket.OPEN) return;
    if (++frameCount > MAX_FRAMES_PER_HEARTBEAT) {
      rejectClient(`More than ${MAX_FRAMES_PER_HEARTBEAT} frames in ${HEARTBEAT_INTERVAL_MS} ms`);
      return;
    }
    const result = clientFrameSchema.safeParse(parseJson(data.toString()));
    if (result.success) handleFrame(result.data);
    else rejectClient(`Invalid ${['frame', ...(result.error.issues[0]?.path ?? [])].join('.')}`);
  }

  function sendHeartbeat(): void {
    if (!hasAnsweredPing) {
      socket.terminate();
      return;
    }
    hasAnsweredPing = false;
    frameCount = 0;
    socket.ping();
    // The WebSocket API hides pings, so the client detects a dead connection by this event.
    sendEvent({ type: 'status', isLive: eventBus.isLive() });
  }

  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  socket.on('message', handleMessage);
  socket.on('pong', () => (hasAnsweredPing = true));
  // ws closes the socket itself after a protocol error, such as a frame above maxPayload.
  socket.on('error', (error) => logger.debug({ err: error }, 'WebSocket protocol error'));
  socket.on('close', () => {
    clearInterval(heartbeatTimer);
    for (const topic of listenerByTopic.keys()) removeTopic(topic);
  });
  addTopic('everyone', sendPayload);
  sendHeartbeat();
}
