/** Applies each `[pattern, replacement]` of `rules` to `word`, in order. */
export const applyRewriteRules = (word, rules) =>
  rules.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );

export const COLLAPSE_REPEATS_RULE = [/(.)\1+/g, '$1'];
