const OUT_OF_VIEW_MS = 1200;
// A camera that has just started needs time to focus before it sees again what lay in front of it.
const WARM_UP_MS = 2000;

/** The camera reports a code in every frame. A scan counts once, until that code has been out of view for a moment. */
export function createScanLatch(now) {
  let heldUntil = new Map();
  return {
    isNewScan(code) {
      heldUntil = new Map([...heldUntil].filter(([, until]) => until > now()));
      const isNew = !heldUntil.has(code);
      heldUntil.set(code, now() + OUT_OF_VIEW_MS);
      return isNew;
    },
    cameraStarted() {
      for (const code of heldUntil.keys()) heldUntil.set(code, now() + WARM_UP_MS);
    },
  };
}
