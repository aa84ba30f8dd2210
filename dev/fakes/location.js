import { createFakePermission } from './permissions';

const DEFAULT_ACCURACY_METERS = 10;

/** Reports controls.position. state.watcherCount tells a test whether location is running. */
export function createFakeLocation({ controls }) {
  const state = { watcherCount: 0 };

  function watchPosition({ onPosition }) {
    const report = (position) => position && onPosition({ accuracy: DEFAULT_ACCURACY_METERS, ...position });
    const unsubscribe = controls.subscribe(
      ({ position }, previous) => position !== previous.position && report(position),
    );
    state.watcherCount += 1;
    report(controls.getState().position);
    return () => {
      state.watcherCount -= 1;
      unsubscribe();
    };
  }

  return {
    ...createFakePermission(controls, 'location'),
    state,
    getSettings: async () => ({ isEnabled: controls.getState().isLocationEnabled, isPrecise: true }),
    watchPosition,
  };
}
