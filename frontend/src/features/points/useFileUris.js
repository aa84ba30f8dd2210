import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../common/ServicesContext';
import { useIsOnline } from '../catalogue/useIsOnline';
import { getInstalledFilePath } from '../downloads/installedPaths';

/**
 * Returns two functions of a file key. getImageUri always returns a URI, because the image cache can
 * hold a remote file offline. getMediaUri returns null when the file is neither on disk nor reachable.
 */
export function useFileUris(slug) {
  const { adapters, contentClient, downloads, siteContent } = useServices();
  const isOnline = useIsOnline();
  const isInstalled = useStore(downloads, (state) => Boolean(state.installed[slug]));
  const installedFileKeys = useStore(siteContent, (entries) => entries[slug]?.installedFileKeys);

  // Until the site is opened its files are not listed, and its download is taken to be whole.
  const isOnDisk = useCallback(
    (fileKey) => isInstalled && (installedFileKeys?.has(fileKey) ?? true),
    [isInstalled, installedFileKeys],
  );

  const getImageUri = useCallback(
    (fileKey) =>
      isOnDisk(fileKey)
        ? adapters.fileStorage.getUri(getInstalledFilePath(slug, fileKey))
        : contentClient.getFileUrl(slug, fileKey),
    [adapters, contentClient, isOnDisk, slug],
  );

  const getMediaUri = useCallback(
    (fileKey) => (isOnline || isOnDisk(fileKey) ? getImageUri(fileKey) : null),
    [getImageUri, isOnDisk, isOnline],
  );

  return { getImageUri, getMediaUri };
}
