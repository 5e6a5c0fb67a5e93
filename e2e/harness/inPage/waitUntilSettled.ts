// Both must pass without activity: a busy machine may render no frame in the whole period.
const IDLE_PERIOD_MS = 80;
const IDLE_FRAME_COUNT = 4;
// A JavaScript-driven loading animation never becomes idle.
const TIMEOUT_MS = 3000;

function hasFiniteAnimation(): boolean {
  return document
    .getAnimations()
    .some(({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations !== Infinity);
}

export async function waitUntilSettled(): Promise<void> {
  await document.fonts.ready;
  const deadline = performance.now() + TIMEOUT_MS;
  let lastActivityTime = performance.now();
  let idleFrameCount = 0;

  function recordActivity() {
    lastActivityTime = performance.now();
    idleFrameCount = 0;
  }

  function isIdle() {
    return idleFrameCount >= IDLE_FRAME_COUNT && performance.now() - lastActivityTime >= IDLE_PERIOD_MS;
  }

  const observer = new MutationObserver(recordActivity);
  observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
  document.addEventListener('scroll', recordActivity, true);
  while (!isIdle() && performance.now() < deadline) {
    await new Promise(requestAnimationFrame);
    idleFrameCount += 1;
    if (hasFiniteAnimation()) recordActivity();
  }
  observer.disconnect();
  document.removeEventListener('scroll', recordActivity, true);
}
