import MODELS from '../constants/models.json';

/**
 * Returns the manifest entry to load for a tier and language, or null when the build has none.
 * The accurate tier falls back to the language's fast model.
 * @param {string[]} bundledNames Names of the models in this build.
 * @param {'fast'|'accurate'} tier
 * @param {string} language
 */
export const selectModel = (bundledNames, tier, language) => {
  const candidates = MODELS.filter(
    model => model.language === language && bundledNames.includes(model.name),
  );
  return (
    candidates.find(model => model.tier === tier) ??
    candidates.find(model => model.tier === 'fast') ??
    null
  );
};
