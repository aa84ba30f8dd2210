/** The permission functions of a fake. An undetermined permission waits, as an open dialog does, for controls to answer. */
export function createFakePermission(controls, name) {
  const readStatus = () => controls.getState().permissions[name];

  function requestPermission() {
    if (readStatus() !== 'undetermined') return Promise.resolve(readStatus());
    return new Promise((resolve) => {
      const unsubscribe = controls.subscribe(() => {
        if (readStatus() === 'undetermined') return;
        unsubscribe();
        resolve(readStatus());
      });
    });
  }

  return { getPermission: async () => readStatus(), requestPermission };
}

/** On a phone these settings change outside the app, so appState reports each change as a return to it. */
export function addSettingsEvents(appState, controls) {
  function subscribe(listener) {
    const unsubscribeFromAppState = appState.subscribe(listener);
    const unsubscribeFromControls = controls.subscribe((state, previous) => {
      if (state.permissions !== previous.permissions || state.isLocationEnabled !== previous.isLocationEnabled)
        listener(true);
    });
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromControls();
    };
  }
  return { ...appState, subscribe };
}
