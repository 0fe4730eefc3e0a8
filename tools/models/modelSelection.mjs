const assertLanguagesKnown = (label, languages, models) => {
  const knownLanguages = [...new Set(models.map(model => model.language))];
  const unknownLanguage = languages.find(
    language => !knownLanguages.includes(language),
  );
  if (unknownLanguage !== undefined) {
    throw new Error(
      `${label} must be one of ${knownLanguages.join(
        ', ',
      )}, but is "${unknownLanguage}".`,
    );
  }
};

/**
 * Returns the manifest entries to install.
 * @param {string[]} options.languages Languages whose default models to take; empty means all.
 * @param {string[]} options.largeLanguages Languages that also get their optional large model.
 */
export const selectModelsToInstall = (
  manifest,
  { languages, largeLanguages },
) => {
  assertLanguagesKnown('LANGUAGE', languages, manifest);
  assertLanguagesKnown(
    '--large',
    largeLanguages,
    manifest.filter(model => !model.isDefault),
  );

  const isRequestedDefault = model =>
    model.isDefault &&
    (languages.length === 0 || languages.includes(model.language));
  return manifest.filter(
    model =>
      isRequestedDefault(model) || largeLanguages.includes(model.language),
  );
};
