import type { Socket } from 'socket.io-client';

let activeSocket: Socket | undefined;

export function setActiveSocket(socket: Socket): void {
  activeSocket = socket;
}

/** Undefined while no socket is connected. */
export function getSocketId(): string | undefined {
  return activeSocket?.id;
}
