import mitt from 'mitt';

import { AppError } from '../utils/AppError';
import { openConnection } from './connection';
import { retryAfterPrompt } from './localNetworkPrompt';
import { createRoll } from './roll';
import { waitMs } from './timing';

/** Holds at most one connection or attempt, and emits the events of successive connections. */
export function createConnectionManager(options) {
  const { appState, releaseNetwork, timing } = options;
  const events = mitt();
  let connection = null;
  let attempt = null;
  let closedAtMs = -Infinity;

  async function waitBeforeReconnect() {
    const elapsedMs = Math.max(0, Date.now() - closedAtMs);
    if (elapsedMs < timing.reconnectDelayMs) await waitMs(timing.reconnectDelayMs - elapsedMs);
  }

  function resetConnection() {
    connection = null;
    attempt = null;
    releaseNetwork();
  }

  function adoptConnection(newConnection, signal) {
    // The roll subscribes first, so that listeners of these events never see its outdated cache.
    connection = { ...newConnection, roll: createRoll(newConnection) };
    connection.events.on('newPhoto', (id) => events.emit('newPhoto', id));
    connection.events.on('photoDeleted', (id) => events.emit('photoDeleted', id));
    connection.events.on('rollErased', () => events.emit('photoDeleted', null));
    connection.events.on('close', (error) => {
      closedAtMs = Date.now();
      resetConnection();
      events.emit('disconnect', signal.aborted ? null : error);
    });
    events.emit('connect', connection.identity);
  }

  async function establishConnection(signal) {
    const throwIfCancelled = () => {
      if (signal.aborted) throw new AppError('cancelled', 'disconnect() cancelled connect()');
    };
    try {
      await waitBeforeReconnect();
      const newConnection = await retryAfterPrompt(options, async () => {
        // In the background, iOS denies an undetermined Local Network permission without a prompt.
        await appState.waitUntilActive();
        throwIfCancelled();
        return openConnection(options, signal);
      });
      throwIfCancelled();
      adoptConnection(newConnection, signal);
      return newConnection.identity;
    } catch (error) {
      throwIfCancelled();
      resetConnection();
      throw error;
    }
  }

  function connect() {
    if (!attempt) {
      const controller = new AbortController();
      attempt = { controller, identity: establishConnection(controller.signal) };
    }
    return attempt.identity;
  }

  function disconnect() {
    if (!attempt) return;
    const { controller } = attempt;
    if (!connection) resetConnection();
    controller.abort();
  }

  function getConnection() {
    if (!connection) throw new AppError('connectionLost', 'The camera is not connected');
    return connection;
  }

  function subscribe(eventName, listener) {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  }

  const getIdentity = () => connection?.identity ?? null;

  return { connect, disconnect, getConnection, getIdentity, subscribe };
}
