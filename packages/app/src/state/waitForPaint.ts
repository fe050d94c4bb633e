/** Await it between showing a busy state and starting work that blocks the JavaScript thread. */
export function waitForPaint(): Promise<void> {
  // An animation frame callback runs before that frame is drawn, and a timer that it starts runs after.
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
