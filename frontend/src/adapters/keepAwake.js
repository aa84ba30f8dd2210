import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'downloads';

// Android rejects both calls while the app has no activity.
const logFailure = (error) => console.warn(`Could not change keep-awake tag "${TAG}"`, error);

export function createKeepAwake() {
  return {
    activate: () => activateKeepAwakeAsync(TAG).catch(logFailure),
    deactivate: () => deactivateKeepAwake(TAG).catch(logFailure),
  };
}
