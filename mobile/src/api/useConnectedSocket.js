import { useEffect, useMemo } from 'react';
import { handleRevokedToken } from '../stores/authStore';

const HANDSHAKE_RETRY_DELAY_MS = 3000;

/** Keeps one socket connected while `token` is signed in. */
export function useConnectedSocket(services, token) {
  const socket = useMemo(() => services.createSocket(token), [services, token]);

  useEffect(() => {
    let retryTimer;

    // Socket.IO does not reconnect by itself after a refused handshake or a server-side close.
    function handleConnectError(error) {
      if (error.data?.code === 'signed_out') handleRevokedToken();
      else if (!socket.active)
        retryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
    }
    function handleDisconnect(reason) {
      if (reason === 'io server disconnect') socket.connect();
    }

    socket.on('connect_error', handleConnectError).on('disconnect', handleDisconnect).connect();
    return () => {
      clearTimeout(retryTimer);
      socket
        .off('connect_error', handleConnectError)
        .off('disconnect', handleDisconnect)
        .disconnect();
    };
  }, [socket]);

  return socket;
}
