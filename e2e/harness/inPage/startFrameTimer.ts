const IDLE_FRAME_COUNT = 2;

/** A message posted from an animation frame callback is delivered after that frame's style, layout and paint. */
function waitForFrameEnd(): Promise<number> {
  return new Promise((resolve) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = () => resolve(performance.now());
    requestAnimationFrame(() => channel.port2.postMessage(null));
  });
}

/** A removal does not count: timers remove a closed dialog and the double-tap guard long after the result shows. */
function showsNewText({ type, addedNodes }: MutationRecord): boolean {
  return type === 'characterData' || [...addedNodes].some((node) => node.textContent);
}

/** Times the next `eventType` event up to the last frame that shows new text. */
export function startFrameTimer(eventType: string) {
  let eventTime: number | undefined;
  let lastFrameEnd: Promise<number> | undefined;

  function recordEventTime() {
    eventTime = performance.now();
  }

  const observer = new MutationObserver((records) => {
    if (eventTime !== undefined && records.some(showsNewText)) lastFrameEnd = waitForFrameEnd();
  });
  observer.observe(document, { subtree: true, childList: true, characterData: true });
  window.addEventListener(eventType, recordEventTime, { capture: true, once: true });

  /** Resolves to milliseconds, or to null if nothing changed. */
  async function stop(): Promise<number | null> {
    let awaitedFrameEnd;
    do {
      awaitedFrameEnd = lastFrameEnd;
      for (let frameIndex = 0; frameIndex < IDLE_FRAME_COUNT; frameIndex += 1) await waitForFrameEnd();
    } while (awaitedFrameEnd !== lastFrameEnd);
    observer.disconnect();
    window.removeEventListener(eventType, recordEventTime, { capture: true });
    return lastFrameEnd && eventTime !== undefined ? (await lastFrameEnd) - eventTime : null;
  }

  return { stop };
}
