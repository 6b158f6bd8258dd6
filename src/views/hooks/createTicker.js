/** Serves all subscribers from one timer, which runs at the shortest subscribed interval. */
export const createTicker = clock => {
  const intervalsByListener = new Map();
  let timer = null;

  const scheduleTick = () => {
    const intervalMs = Math.min(...intervalsByListener.values());
    if (timer?.intervalMs === intervalMs) {
      return;
    }
    timer?.cancel();
    timer = Number.isFinite(intervalMs)
      ? {
          intervalMs,
          cancel: clock.setTimer(notifyListeners, intervalMs - (clock.now() % intervalMs)),
        }
      : null;
  };

  const notifyListeners = () => {
    timer = null;
    scheduleTick();
    [...intervalsByListener.keys()].forEach(listener => listener());
  };

  const subscribe = (listener, intervalMs) => {
    intervalsByListener.set(listener, intervalMs);
    scheduleTick();
    return () => {
      intervalsByListener.delete(listener);
      scheduleTick();
    };
  };

  return {subscribe};
};
