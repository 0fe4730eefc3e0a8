import { setTimeout as waitForMs } from 'node:timers/promises';

const STEP_COUNT = 12;
const STEP_MS = 16;
const REST_MS = 400;
const LONG_PRESS_MS = 1200;

const interpolatePoint = ({ from, to }, fraction) => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

/**
 * Sends real touch input through the DevTools protocol. Each event has an explicit timestamp,
 * so a gesture's velocity does not depend on the machine's load.
 */
export const createTouchscreen = async page => {
  const session = await page.context().newCDPSession(page);
  let eventTimeMs = 0;

  const sendTouchEvent = async (type, points, delayMs = STEP_MS) => {
    await waitForMs(delayMs);
    eventTimeMs = type === 'touchStart' ? Date.now() : eventTimeMs + delayMs;
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
      timestamp: eventTimeMs / 1000,
    });
  };

  /** Puts a finger down for each `{ from, to }` path and moves them together. */
  const moveFingers = async paths => {
    await sendTouchEvent(
      'touchStart',
      paths.map(path => path.from),
    );
    for (let step = 1; step <= STEP_COUNT; step += 1) {
      await sendTouchEvent(
        'touchMove',
        paths.map(path => interpolatePoint(path, step / STEP_COUNT)),
      );
    }
  };

  const releaseFingers = () => sendTouchEvent('touchEnd', []);

  /** The finger rests before it lifts, so the release has no velocity. */
  const dragFinger = async path => {
    await moveFingers([path]);
    await sendTouchEvent(
      'touchMove',
      [{ ...path.to, x: path.to.x + 1 }],
      REST_MS,
    );
    await releaseFingers();
  };

  const offsetFromCenter = (offsetX, offsetY) => {
    const { width, height } = page.viewportSize();
    return { x: width / 2 + offsetX, y: height / 2 + offsetY };
  };

  const createVerticalPath = distance => ({
    from: offsetFromCenter(0, -distance / 2),
    to: offsetFromCenter(0, distance / 2),
  });

  /** Changes the distance between two fingers, in pixels, and leaves them down. */
  const startPinch = (fromSpan, toSpan) =>
    moveFingers(
      [-0.5, 0.5].map(side => ({
        from: offsetFromCenter(side * fromSpan, 0),
        to: offsetFromCenter(side * toSpan, 0),
      })),
    );

  return {
    startPinch,
    releaseFingers,

    tapPoint: ({ x, y }) => page.touchscreen.tap(x, y),

    pinchScreen: async (fromSpan, toSpan) => {
      await startPinch(fromSpan, toSpan);
      await releaseFingers();
    },

    /** Drags by `distance` pixels, without momentum. A negative distance is upward. */
    dragVertically: distance => dragFinger(createVerticalPath(distance)),

    flingVertically: async distance => {
      await moveFingers([createVerticalPath(distance)]);
      await releaseFingers();
    },

    swipeLeft: async locator => {
      const { x, y, width, height } = await locator.boundingBox();
      const middleY = y + height / 2;
      await dragFinger({
        from: { x: x + width - 10, y: middleY },
        to: { x, y: middleY },
      });
    },

    /** Drags a slider's thumb from its current value to `value`. */
    dragSlider: async (locator, value) => {
      const { x, y, width, height } = await locator.boundingBox();
      const [min, max, currentValue] = await locator.evaluate(slider =>
        [slider.ariaValueMin, slider.ariaValueMax, slider.ariaValueNow].map(
          Number,
        ),
      );
      const getPointAt = sliderValue => ({
        x: x + (width * (sliderValue - min)) / (max - min),
        y: y + height / 2,
      });
      await dragFinger({
        from: getPointAt(currentValue),
        to: getPointAt(value),
      });
    },

    pressAndHold: async locator => {
      const { x, y, width, height } = await locator.boundingBox();
      await sendTouchEvent('touchStart', [
        { x: x + width / 2, y: y + height / 2 },
      ]);
      await sendTouchEvent('touchEnd', [], LONG_PRESS_MS);
    },
  };
};
