const STEP_COUNT = 10;
const STEP_PX = 15;

/** Swipes with a finger. Unlike a mouse drag, that does not end in a click. */
export async function swipeLeft(page, locator) {
  const { x, y } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x, y }]);
  for (let stepIndex = 1; stepIndex <= STEP_COUNT; stepIndex++) {
    await dispatchTouch('touchMove', [{ x: x - stepIndex * STEP_PX, y }]);
  }
  await dispatchTouch('touchEnd', []);
}
