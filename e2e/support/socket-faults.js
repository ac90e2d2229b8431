/** Runs in the page. Gives `window.socketFaults` the means to make the real server end or refuse a transmission. */
export function installSocketFaults() {
  const { send } = WebSocket.prototype;
  let floorRequest;
  let isMisdirecting = false;

  WebSocket.prototype.send = function sendWithFaults(data) {
    const event = typeof data === 'string' ? JSON.parse(data) : {};
    if (event.type !== 'floor.request') return send.call(this, data);
    floorRequest = { socket: this, channelKey: event.channelKey };
    return send.call(this, isMisdirecting ? JSON.stringify({ ...event, channelKey: 'ch_missing' }) : data);
  };

  window.socketFaults = {
    releaseFloor() {
      const { socket, channelKey } = floorRequest;
      send.call(socket, JSON.stringify({ type: 'floor.release', channelKey }));
    },
    misdirectFloorRequests() {
      isMisdirecting = true;
    },
  };
}
