import { expect } from '@playwright/test';

/** The light theme's script colours, as the browser reports them. */
export const SCRIPT_COLORS = {
  read: 'rgb(102, 109, 122)',
  next: 'rgb(21, 101, 192)',
  unread: 'rgb(26, 26, 26)',
  cue: 'rgb(133, 100, 4)',
};

const STILL_FRAME_COUNT = 12;

/** Runs in the page: measures the guide, and every mounted line and word, in screen pixels. */
const measureScript = () => {
  const measureBox = target => {
    const { left, right, top, bottom, height } = target.getBoundingClientRect();
    return {
      left,
      right,
      top,
      bottom,
      height,
      x: (left + right) / 2,
      y: (top + bottom) / 2,
    };
  };

  const measureWords = textNode =>
    [...textNode.data.matchAll(/\S+/g)].map(({ 0: text, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + text.length);
      return {
        ...measureBox(range),
        text,
        color: getComputedStyle(textNode.parentElement).color,
      };
    });

  const measureLine = element => {
    const style = getComputedStyle(element);
    const box = measureBox(element);
    const scale = box.height / parseFloat(style.lineHeight);
    const textNodes = [...element.childNodes].map(
      node => node.firstChild ?? node,
    );
    return {
      ...box,
      text: element.textContent,
      fontFamily: style.fontFamily,
      fontSize: Math.round(parseFloat(style.fontSize) * scale),
      words: textNodes.flatMap(measureWords),
    };
  };

  return {
    guide: measureBox(document.querySelector('[data-testid=reading-guide]')),
    lines: [...document.querySelectorAll('[data-testid=script-line]')].map(
      measureLine,
    ),
  };
};

/** Runs in the page: resolves once the script has not moved for `frameCount` frames. */
const waitForStillFrames = async frameCount => {
  let previousTop = null;
  let stillFrameCount = 0;
  while (stillFrameCount < frameCount) {
    await new Promise(requestAnimationFrame);
    const { top } = document
      .querySelector('[data-testid=script-line]')
      .getBoundingClientRect();
    stillFrameCount = top === previousTop ? stillFrameCount + 1 : 0;
    previousTop = top;
  }
};

/** Reads the Prompter's script from the screen. `frame` is a Playwright Page or Frame. */
export const createScriptView = frame => {
  const view = {
    getGuide: async () => (await frame.evaluate(measureScript)).guide,
    getLines: async () => (await frame.evaluate(measureScript)).lines,
    getWords: async () => (await view.getLines()).flatMap(line => line.words),
    getLine: async text =>
      (await view.getLines()).find(line => line.text.includes(text)),
    getWord: async text =>
      (await view.getWords()).find(word => word.text === text),
    getWordY: async text => (await view.getWord(text)).y,

    /** Returns the line under the middle of the guide, or undefined in a paragraph gap. */
    getGuideLine: async () => {
      const { guide, lines } = await frame.evaluate(measureScript);
      return lines.find(line => line.top <= guide.y && guide.y < line.bottom);
    },

    getMarkedWord: async () =>
      (await view.getWords()).find(word => word.color === SCRIPT_COLORS.next)
        ?.text,

    waitUntilStill: () => frame.evaluate(waitForStillFrames, STILL_FRAME_COUNT),

    expectOnGuide: text =>
      expect
        .poll(
          async () => (await view.getGuideLine())?.text ?? '',
          'line on the guide',
        )
        .toContain(text),

    expectMarkedWord: text =>
      expect.poll(view.getMarkedWord, 'marked word').toBe(text),

    /** Expects `text` to be marked as the next word, with its line centred on the guide. */
    expectPositionAt: async text => {
      await view.expectMarkedWord(text);
      const { y: guideY } = await view.getGuide();
      await expect
        .poll(async () => (await view.getLine(text))?.y, `y of "${text}"`)
        .toBeCloseTo(guideY, 0);
    },

    expectFontSize: fontSize =>
      expect
        .poll(async () => (await view.getGuideLine())?.fontSize, 'font size')
        .toBe(fontSize),
  };
  return view;
};
