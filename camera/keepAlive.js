/**
 * Calls `sendProbe` when the command socket has been idle for keepAliveIntervalMs, and when neither
 * socket has delivered data for silenceTimeoutMs. An unanswered probe reveals a lost link.
 */
export function createKeepAlive(timing, sendProbe) {
  let idleTimer = null;
  let silenceTimer = null;

  function recordEventData() {
    clearInterval(silenceTimer);
    silenceTimer = setInterval(sendProbe, timing.silenceTimeoutMs);
  }

  function recordReply() {
    recordEventData();
    clearInterval(idleTimer);
    idleTimer = setInterval(sendProbe, timing.keepAliveIntervalMs);
  }

  function stopTimers() {
    clearInterval(idleTimer);
    clearInterval(silenceTimer);
  }

  return { recordReply, recordEventData, stopTimers };
}
