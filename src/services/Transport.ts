export interface SocketListener {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once, also when the connection attempt fails. */
  onClose(closeCode: number): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface Transport {
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, listener: SocketListener): Socket;
}
