import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../common/ServicesContext';
import { useFileUris } from '../../features/points/useFileUris';

/** The ways to give the draft its image. run is the editor's action runner, which shows progress and errors. */
export function useImageSources({ draft, details, point, run }) {
  const { adapters, postcards } = useServices();
  const { appState, imageEditor, imagePicker } = adapters;
  const { getImageUri } = useFileUris(point.siteId);
  const [deniedSources, setDeniedSources] = useState({ gallery: false, camera: false });

  const setPointImage = (imageKey) =>
    postcards.setDraftSource({ uri: getImageUri(imageKey), imageKey, credit: details.images[imageKey]?.credit });

  async function setPickedImage(uri) {
    // The picker's copy still has the photo's metadata.
    await postcards.setDraftSource({ uri }).finally(() => imageEditor.removeTemporaryFile(uri));
  }

  async function pickImage(source) {
    // Android can end the app while the picker is open; a changed draft is offered again afterwards.
    postcards.updateDraft({ hasChanges: true });
    const { uri, isDenied } = await imagePicker.pickImage(source);
    if (isDenied) setDeniedSources({ ...deniedSources, [source]: true });
    if (uri) await setPickedImage(uri);
  }

  const loadInitialImage = useEffectEvent(() =>
    run('image', async () => {
      const pendingUri = await imagePicker.getPendingUri();
      if (pendingUri) await setPickedImage(pendingUri);
      else if (!draft.source && point.imageKeys.length > 0) await setPointImage(point.imageKeys[0]);
    }),
  );
  useEffect(() => {
    loadInitialImage();
  }, []);

  // The visitor can change a permission in the phone's settings and come back.
  useEffect(() => {
    const readPermissions = () => imagePicker.getDeniedSources().then(setDeniedSources);
    readPermissions();
    return appState.subscribe((isActive) => isActive && readPermissions());
  }, [appState, imagePicker]);

  return {
    deniedSources,
    choosePointImage: (imageKey) => run('image', () => setPointImage(imageKey)),
    pickImage: (source) => run('image', () => pickImage(source)),
  };
}
