import { getBackoffDelay } from '../../utils/scheduling';

/**
 * Keeps a WebSocket to `/events` open until the returned function is called. Events are lost while
 * it is closed, so `onReady` (each time it opens) is the moment to refetch. `onInterrupted` is
 * called when an open connection ends, which is also how the server ends a member's access.
 */
export function subscribeToLiveUpdates({
  openSocket,
  serverAddress,
  token,
  onReady,
  onEvent,
  onInterrupted,
}) {
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function connect() {
    let isReady = false;
    socket = openSocket(`${serverAddress.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data);
      if (message.ready) {
        isReady = true;
        failureCount = 0;
        onReady();
      } else {
        onEvent(message);
      }
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(connect, getBackoffDelay(failureCount));
      failureCount += 1;
      if (isReady) {
        onInterrupted();
      }
    };
  }

  connect();

  return () => {
    clearTimeout(reconnectTimer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  };
}
