import { Mutex } from 'async-mutex';

import { AppError } from '../utils/AppError';
import { createProtocolError, createReplyParser, encodeRequest } from './frames';
import { connectSocket } from './socket';

/**
 * The command socket. Replies carry no sequence number, so one request is in flight at a time, and
 * a timeout or an invalid reply closes the socket: a late reply would answer the next request.
 */
export function openCommandChannel({ openSocket, address, timing, onReply, onClose }) {
  const mutex = new Mutex();
  let pendingReply = null;
  let replyTimer = null;
  let previousOwner = null;

  const socket = connectSocket(openSocket, {
    host: address.host,
    port: address.commandPort,
    onData: handleSegment,
    onClose(error) {
      takePendingReply()?.reject(error);
      onClose(error);
    },
  });

  function takePendingReply() {
    const reply = pendingReply;
    pendingReply = null;
    clearTimeout(replyTimer);
    return reply;
  }

  function restartReplyTimer() {
    clearTimeout(replyTimer);
    replyTimer = setTimeout(() => {
      socket.close(new AppError('connectionLost', `No reply data for ${timing.replyTimeoutMs} ms`));
    }, timing.replyTimeoutMs);
  }

  function handleSegment(segment) {
    try {
      if (!pendingReply) throw createProtocolError(`${segment.length} unrequested bytes arrived`);
      const payload = pendingReply.parseSegment(segment);
      if (payload) {
        takePendingReply().resolve(payload);
        onReply();
      } else {
        restartReplyTimer();
      }
    } catch (error) {
      socket.close(error);
    }
  }

  function sendRequest(request) {
    return new Promise((resolve, reject) => {
      socket.write(encodeRequest(request));
      pendingReply = { parseSegment: createReplyParser(request), resolve, reject };
      restartReplyTimer();
    });
  }

  /**
   * Runs `operation(sendRequest, isUninterrupted)` with exclusive use of the socket.
   * `isUninterrupted` is true if the previous operation had the same `owner`, so that the content
   * it loaded is still loaded.
   */
  function runExclusive(operation, owner = operation) {
    return mutex.runExclusive(() => {
      const isUninterrupted = previousOwner === owner;
      previousOwner = owner;
      return operation(sendRequest, isUninterrupted);
    });
  }

  return {
    opened: socket.opened,
    close: socket.close,
    runExclusive,
    isBusy: () => mutex.isLocked(),
  };
}
