import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '../context/ServicesContext.js';

/** Returns the input level, 0 to 1, as a shared value, so its updates cause no render. */
export const useMicrophoneLevel = isListening => {
  const { recognizer } = useServices();
  const level = useSharedValue(0);

  useEffect(() => {
    level.set(0);
    return isListening
      ? recognizer.onLevel(value => level.set(value))
      : undefined;
  }, [recognizer, level, isListening]);

  return level;
};
