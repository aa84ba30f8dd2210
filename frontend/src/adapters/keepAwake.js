import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen stays awake while any tag is active. */
export function createKeepAwake(tag = 'downloads') {
  // Android rejects both calls while the app has no activity.
  const logFailure = (error) => console.warn(`Could not change keep-awake tag "${tag}"`, error);

  return {
    activate: () => activateKeepAwakeAsync(tag).catch(logFailure),
    deactivate: () => deactivateKeepAwake(tag).catch(logFailure),
  };
}
