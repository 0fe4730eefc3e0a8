import MODELS from '../../src/constants/models.json';

/** Resolves to the manifest entries whose zip is in the server's models directory. */
export const fetchInstalledModels = async () => {
  const response = await fetch('/models');
  const fileNames = await response.json();
  return MODELS.filter(model => fileNames.includes(`${model.name}.zip`));
};
