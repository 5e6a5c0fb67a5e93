const IDLE_FRAME_COUNT = 2;

/** A message posted from an animation frame callback is delivered after that frame's style, layout and paint. */
function waitForFrameEnd(): Promise<number> {
  return new Promise((resolve) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = () => resolve(performance.now());
    requestAnimationFrame(() => channel.port2.postMessage(null));
  });
}

/** False for an empty view, such as the double-tap guard that a timer removes after a sheet has opened. */
function changesText({ type, addedNodes, removedNodes }: MutationRecord): boolean {
  return type === 'characterData' || [...addedNodes, ...removedNodes].some((node) => node.textContent);
}

/** Times the next `eventType` event up to the last frame that changes text. */
export function startFrameTimer(eventType: string) {
  let eventTime: number | undefined;
  let lastFrameEnd: Promise<number> | undefined;

  function recordEventTime() {
    eventTime = performance.now();
  }

  const observer = new MutationObserver((records) => {
    if (eventTime !== undefined && records.some(changesText)) lastFrameEnd = waitForFrameEnd();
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
