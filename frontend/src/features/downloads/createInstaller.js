import { assertNotAborted } from '../../api/abort';
import { findSite } from '../catalogue/findSite';
import { createFileDownload } from './createFileDownload';
import { createProgress } from './createProgress';
import { fetchPackage, sumFileSizes } from './fetchPackage';
import { assertFreeSpace } from './freeSpace';
import { orderFiles } from './orderFiles';
import { planTransfer } from './planTransfer';
import { runInParallel } from './runInParallel';

const NOT_FOUND = 404;

/** Download, Update, repair and adding a language are this one operation. */
export function createInstaller(dependencies) {
  const { fileStorage, contentClient, catalogue, storedDownloads, store, siteFiles, retry } = dependencies;
  const { timing, limits } = dependencies;

  const getInstalled = (slug) => storedDownloads.getState().installed[slug];
  const planFiles = (slug, files) => planTransfer({ fileStorage, siteFiles, slug, files });

  function fetchCurrentPackage(slug, languages, signal) {
    const knownSites = [findSite(catalogue.getState(), slug), getInstalled(slug)?.site];
    const minContentVersion = Math.max(...knownSites.map((site) => site?.contentVersion ?? 0));
    return fetchPackage({ contentClient, slug, languages, minContentVersion, signal });
  }

  function downloadFiles({ slug, plannedFiles, progress, signal, retriesNotFound }) {
    async function assertRetryable(error) {
      if (error.status === NOT_FOUND && !retriesNotFound) throw error;
      // The platforms report a full disk with many messages, so free space is read instead.
      await assertFreeSpace(fileStorage, progress.getRemainingBytes());
    }

    const missingFiles = plannedFiles.filter((file) => !file.isVerified);
    const items = orderFiles(missingFiles, limits.segmentBytes);
    return runInParallel({ items, concurrency: limits.workerCount, signal }, (file, fileSignal) => {
      const attemptDownload = createFileDownload({
        fileStorage,
        slug,
        file,
        url: contentClient.getFileUrl(slug, file.path),
        segmentBytes: limits.segmentBytes,
        stallTimeoutMs: timing.stallTimeoutMs,
        signal: fileSignal,
        onProgress: (bytes) => progress.setFileBytes(file.path, bytes),
      });
      return retry(attemptDownload, { signal: fileSignal, assertRetryable });
    });
  }

  async function downloadPackage({ transfer, files, signal, retriesNotFound }) {
    const { slug } = transfer.site;
    const fileKeys = files.map((file) => file.path);
    await siteFiles.cleanUp(slug, fileKeys);
    const plannedFiles = await planFiles(slug, files);
    const progress = createProgress({
      plannedFiles,
      intervalMs: timing.progressIntervalMs,
      onChange: (snapshot) => store.setProgress({ transferId: transfer.id, ...snapshot }),
    });

    try {
      storedDownloads.updateTransfer(transfer, progress.getSnapshot());
      await assertFreeSpace(fileStorage, progress.getRemainingBytes());
      await downloadFiles({ slug, plannedFiles, progress, signal, retriesNotFound });
    } finally {
      progress.stop();
      storedDownloads.updateTransfer(transfer, progress.getSnapshot());
      store.setProgress(null);
    }
  }

  async function switchPackage(transfer, { site, files }) {
    try {
      await siteFiles.writeManifest(site.slug, transfer.id, files);
      await storedDownloads.installPackage(transfer, { site, sizeBytes: sumFileSizes(files) });
    } catch (error) {
      await assertFreeSpace(fileStorage, 0);
      throw error;
    }
  }

  async function install(transfer, signal, { isSecondPass = false } = {}) {
    const { slug } = transfer.site;
    const { site, files } = await retry(() => fetchCurrentPackage(slug, transfer.languages, signal), { signal });
    try {
      await downloadPackage({ transfer, files, signal, retriesNotFound: isSecondPass });
    } catch (error) {
      // A missing file usually means that the site was published again, so the manifests are fetched once more.
      if (error.status === NOT_FOUND && !isSecondPass) return install(transfer, signal, { isSecondPass: true });
      throw error;
    }
    assertNotAborted(signal);
    await switchPackage(transfer, { site, files });
    await siteFiles.cleanUp(slug);
  }

  /** Returns the number of bytes that installing languages would fetch. Fetches only manifests. */
  async function measureTransfer(slug, languages, signal) {
    const { files } = await fetchCurrentPackage(slug, languages, signal);
    return sumFileSizes(await planFiles(slug, files));
  }

  return { install, measureTransfer };
}
