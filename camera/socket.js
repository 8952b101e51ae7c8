import { AppError } from '../utils/AppError';

/**
 * Opens a socket and reduces its failure, end and close events to one call of `onClose(error)`.
 * `opened` rejects with the same error if the socket closes before it connects.
 */
export function connectSocket(openSocket, { host, port, onData, onClose }) {
  const socket = openSocket({ host, port });
  let closeError = null;
  let rejectOpened;
  const opened = new Promise((resolve, reject) => {
    socket.on('connect', resolve);
    rejectOpened = reject;
  });

  function close(error) {
    if (closeError) return;
    closeError = error;
    socket.destroy();
    rejectOpened(error);
    onClose(error);
  }

  function handleClose(cause) {
    close(new AppError('connectionLost', `The socket to port ${port} closed`, { cause }));
  }

  socket.on('data', (segment) => {
    if (!closeError) onData(segment);
  });
  socket.on('error', handleClose);
  // Android discards the native socket at `end`, before `close`; a write in between would crash.
  socket.on('end', () => handleClose());
  socket.on('close', () => handleClose());

  function write(bytes) {
    if (closeError) throw closeError;
    socket.write(bytes);
  }

  return { opened, write, close };
}
