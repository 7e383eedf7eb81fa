const MINUTE_MS = 60_000;
const TICK_INTERVAL_MS = 10_000;

const listeners = new Set();
let timer;

export function getCurrentMinute() {
  return new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS).toISOString();
}

/** All subscribers share one timer, which runs only while there are any. */
export function subscribeToClock(listener) {
  if (listeners.size === 0) {
    timer = setInterval(
      () => listeners.forEach(notifyListener => notifyListener()),
      TICK_INTERVAL_MS,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}
