function createScriptedSocket() {
  const socket = {
    sentFrames: [],
    isClosed: false,
    send: (payload) => socket.sentFrames.push(JSON.parse(payload)),
    close() {
      socket.isClosed = true;
    },
    emitOpen: () => socket.onopen?.(),
    emitFrame: (frame) => socket.onmessage?.({ data: JSON.stringify(frame) }),
    emitClose: (code = 1006) => socket.onclose?.({ code }),
  };
  return socket;
}

/** Returns a `createSocket` service whose `sockets` emit only the events that a test scripts. */
export function createScriptedSockets() {
  const sockets = [];
  return {
    sockets,
    createSocket() {
      sockets.push(createScriptedSocket());
      return sockets.at(-1);
    },
  };
}
