import { decodeHTMLStrict } from 'entities/decode';
import { normalizeControlCharacters } from '../cleanText.js';
import { matchAt } from './scanning.js';

/** Marks an explicit line break in rendered text. A stored body never contains it. */
export const HARD_BREAK = '\v';

// Only these are markup. Anything else, such as <your name> or <pause>, is script text.
const BLOCK_TAGS = `article aside blockquote body br caption center dd details div dl dt
  figcaption figure footer h1 h2 h3 h4 h5 h6 header hr html li main ol p pre section summary
  table tbody tfoot thead tr ul`;
const CELL_TAGS = 'td th';
const INLINE_TAGS = `a abbr audio b big cite code col colgroup del dfn em font i iframe img
  ins kbd mark picture q rb rp rt ruby s samp small source span strike strong sub sup tt u
  var video wbr`;

const mapTags = (names, text) => names.split(/\s+/).map(name => [name, text]);
const TEXT_BY_TAG = new Map([
  ...mapTags(BLOCK_TAGS, HARD_BREAK),
  ...mapTags(CELL_TAGS, ' '),
  ...mapTags(INLINE_TAGS, ''),
]);

// An attribute needs a value or a known name, so <a long pause> is not a tag.
const ATTRIBUTE =
  /\s+(?:[\w:-]+\s*=\s*(?:"[^"]*"|'[^']*'|[“”][^“”]*”|[^\s"'“”<>]+)|open|controls|autoplay|loop|muted|playsinline|allowfullscreen|markdown)/
    .source;
const TAG = new RegExp(
  `</?([a-z][a-z0-9]*)((?:${ATTRIBUTE}){0,32})\\s*/?>`,
  'iy',
);
const ALT_ATTRIBUTE = /\salt\s*=\s*(?:"([^"]*)"|'([^']*)'|(\S+))/i;
const AUTOLINK = /<((?:[a-z]+:\/\/|mailto:|[\w.+-]+@)[^\s<>]+)>/iy;
const ENTITY = /&#?\w{1,32};/y;

// Ruby annotations repeat the pronunciation of the kanji that precede them.
const HIDDEN_ELEMENT_START = /<(!--|(?:script|style|rt|rp)(?=[\s>]))/iy;
const HIDDEN_ELEMENT_ENDS = {
  '!--': /-->/g,
  script: /<\/script>/gi,
  style: /<\/style>/gi,
  rt: /<\/(?:rt|ruby)>/gi,
  rp: /<\/(?:rp|ruby)>/gi,
};

const decodeEntities = text =>
  normalizeControlCharacters(decodeHTMLStrict(text)).replace(/\n/g, ' ');

/** Returns `{ text, end }` for the character entity at `offset`, or null. */
export const matchEntity = (source, offset) => {
  const entity = matchAt(ENTITY, source, offset)?.[0];
  return entity
    ? { text: decodeEntities(entity), end: offset + entity.length }
    : null;
};

/** Returns `{ text, end }` for the HTML tag or autolink at `offset`, or null. */
export const matchTag = (source, offset) => {
  const autolink = matchAt(AUTOLINK, source, offset);
  if (autolink) {
    return { text: autolink[1], end: offset + autolink[0].length };
  }
  const [tag, name, attributes] = matchAt(TAG, source, offset) ?? [];
  const text = TEXT_BY_TAG.get(name?.toLowerCase());
  if (text === undefined) {
    return null;
  }
  const altText = attributes.match(ALT_ATTRIBUTE)?.slice(1).join('');
  return {
    text: altText ? decodeEntities(altText) : text,
    end: offset + tag.length,
  };
};

/**
 * Creates a function that returns the end offset of the comment or hidden element at an
 * offset of `source`, or -1. One that is never closed hides nothing. Offsets must ascend.
 */
export const createHiddenElementFinder = source => {
  // Without this set, each unclosed element would search the rest of `source` again.
  const unclosedNames = new Set();

  return offset => {
    const start = matchAt(HIDDEN_ELEMENT_START, source, offset);
    const name = start?.[1].toLowerCase();
    if (!start || unclosedNames.has(name)) {
      return -1;
    }
    const end = matchAt(HIDDEN_ELEMENT_ENDS[name], source, offset);
    if (!end) {
      unclosedNames.add(name);
      return -1;
    }
    return end.index + end[0].length;
  };
};
