import { createContext, useContext } from 'react';

/** Returns a context and a hook that reads it. The hook throws outside `providerName`. */
export const createRequiredContext = providerName => {
  const Context = createContext(null);
  const useRequiredContext = () => {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`This hook requires a ${providerName} ancestor.`);
    }
    return value;
  };
  return [Context, useRequiredContext];
};
