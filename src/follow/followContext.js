import { findFinalToken } from './ending.js';
import { LANGUAGE_PROFILES } from './languages/index.js';
import { createLexicon } from './lexicon.js';
import { createSearchWindow } from './searchWindow.js';

/** Creates the script, language and settings that all parts of one follower share. */
export const createFollowContext = (
  parsedScript,
  { language, followRetakes },
) => {
  const profile = LANGUAGE_PROFILES[language];
  return {
    parsedScript,
    profile,
    followRetakes,
    lexicon: createLexicon(parsedScript, profile),
    searchWindow: createSearchWindow(parsedScript),
    finalToken: findFinalToken(parsedScript),
  };
};
