/** Values of `ParsedScript.blocks.kinds`. */
export const BLOCK_KIND = {
  PARAGRAPH: 0,
  HEADING: 1,
  LIST_ITEM: 2,
  QUOTE: 3,
  CODE: 4,
  TABLE_ROW: 5,
};

/** Size limit of an imported script, in UTF-8 bytes. */
export const MAX_SCRIPT_BYTES = 1024 * 1024;

/** Length limit of a title, in code points. */
export const MAX_TITLE_LENGTH = 120;
