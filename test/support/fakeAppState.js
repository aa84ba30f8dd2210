/** An appState adapter that follows controls.isAppActive. */
export function createFakeAppState({ controls }) {
  return {
    isActive: () => controls.getState().isAppActive,
    subscribe: (listener) =>
      controls.subscribe((state, previousState) => {
        if (state.isAppActive !== previousState.isAppActive) listener(state.isAppActive);
      }),
  };
}
