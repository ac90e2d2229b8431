const NOTHING = { channelKey: null, directKey: null, scanKeys: [], topics: [], isOnDuty: true };

const isSameList = (first, second) => first.join() === second.join();

/** Sends the events that turn the server's subscriptions into the desired ones. */
export function createSubscriptions({ sendEvent }) {
  let desired = NOTHING;
  let sent = NOTHING;
  let isOnline = false;

  function synchronise() {
    if (!isOnline) return;
    const previous = sent;
    sent = desired;
    const { channelKey, directKey, scanKeys, topics, isOnDuty } = desired;
    if (isOnDuty !== previous.isOnDuty) sendEvent({ type: 'duty', isOnDuty });
    // `join` replaces the selected channel, but adds a direct session beside the previous one.
    const leavesChannel = previous.channelKey && !channelKey;
    if (leavesChannel) sendEvent({ type: 'leave', channelKey: previous.channelKey });
    if (previous.directKey && previous.directKey !== directKey) {
      sendEvent({ type: 'leave', channelKey: previous.directKey });
    }
    if (channelKey && channelKey !== previous.channelKey) sendEvent({ type: 'join', channelKey });
    if (directKey && directKey !== previous.directKey) sendEvent({ type: 'join', channelKey: directKey });
    if (!isSameList(scanKeys, previous.scanKeys) || (leavesChannel && scanKeys.length > 0)) {
      sendEvent({ type: 'scan', channelKeys: scanKeys });
    }
    if (!isSameList(topics, previous.topics)) sendEvent({ type: 'watch', topics });
  }

  /** @param {typeof NOTHING} nextDesired */
  function setDesired(nextDesired) {
    desired = nextDesired;
    synchronise();
  }

  /** A new socket has no subscriptions, so everything is sent again. */
  function setOnline(nextIsOnline) {
    isOnline = nextIsOnline;
    sent = NOTHING;
    synchronise();
  }

  /** Asks again for the keys that the server refused or ended, after access or the plan has changed. */
  function retryMissing(joinedKeys) {
    const isJoined = (key) => joinedKeys.includes(key);
    sent = {
      ...sent,
      channelKey: isJoined(sent.channelKey) ? sent.channelKey : null,
      scanKeys: sent.scanKeys.filter(isJoined),
    };
    synchronise();
  }

  return { setDesired, setOnline, retryMissing };
}
