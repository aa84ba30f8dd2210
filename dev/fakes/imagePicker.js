/** An image picker that obeys the simulated permissions. chooseImage(source) resolves to a URI, or null to cancel. */
export function createFakeImagePicker({ controls, chooseImage }) {
  const isDenied = (name) => ['denied', 'blocked'].includes(controls.getState().permissions[name]);
  const getDeniedSources = async () => ({ gallery: isDenied('photos'), camera: isDenied('camera') });

  async function pickImage(source) {
    const deniedSources = await getDeniedSources();
    return deniedSources[source] ? { uri: null, isDenied: true } : { uri: await chooseImage(source), isDenied: false };
  }

  return { getDeniedSources, pickImage, getPendingUri: async () => null };
}
