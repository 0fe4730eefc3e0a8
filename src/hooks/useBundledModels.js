import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';

/** Returns the names of the speech models in this build, or null while they are being listed. */
export const useBundledModels = () => {
  const { recognizer } = useServices();
  const [modelNames, setModelNames] = useState(null);

  useEffect(() => {
    recognizer
      .listBundledModels()
      .then(result => setModelNames(result.ok ? result.value : []));
  }, [recognizer]);

  return modelNames;
};
