import { useSyncExternalStore } from 'react';

/** Returns `selectValue(session)`, and renders again only when that value changes. */
export const useSessionValue = (playback, selectValue) =>
  useSyncExternalStore(playback.subscribe, () =>
    selectValue(playback.getSession()),
  );
