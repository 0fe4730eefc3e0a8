import { useState } from 'react';
import { useErrorReport } from '../context/ErrorReportContext.js';
import { useServices } from '../context/ServicesContext.js';

/** Returns `script`'s reading language and its setter, which rolls back if saving fails. */
export const useReadingLanguage = script => {
  const { scriptStorage } = useServices();
  const { reportFailure } = useErrorReport();
  const [language, setLanguage] = useState(script.readingLanguage);

  const changeLanguage = async nextLanguage => {
    setLanguage(nextLanguage);
    if (
      !reportFailure(
        await scriptStorage.setReadingLanguage(script.id, nextLanguage),
      ).ok
    ) {
      setLanguage(language);
    }
  };

  return [language, changeLanguage];
};
