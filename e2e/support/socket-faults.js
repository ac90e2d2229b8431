/**
 * Runs in the page before the app. Holds back `join` events, and gives `window.socketFaults` the means to
 * release them and to make the real server end or refuse a transmission.
 */
export function installSocketFaults() {
  const { send } = WebSocket.prototype;
  let heldJoins = [];
  let floorRequest;
  let isMisdirecting = false;

  WebSocket.prototype.send = function sendWithFaults(data) {
    const event = typeof data === 'string' ? JSON.parse(data) : {};
    if (event.type === 'join' && heldJoins) return heldJoins.push(() => send.call(this, data));
    if (event.type !== 'floor.request') return send.call(this, data);
    floorRequest = { socket: this, channelKey: event.channelKey };
    return send.call(this, isMisdirecting ? JSON.stringify({ ...event, channelKey: 'ch_missing' }) : data);
  };

  window.socketFaults = {
    releaseJoins() {
      heldJoins.forEach((sendJoin) => sendJoin());
      heldJoins = null;
    },
    releaseFloor() {
      const { socket, channelKey } = floorRequest;
      send.call(socket, JSON.stringify({ type: 'floor.release', channelKey }));
    },
    misdirectFloorRequests() {
      isMisdirecting = true;
    },
  };
}
