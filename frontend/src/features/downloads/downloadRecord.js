import { FALLBACK_LANGUAGE, getContentLanguage } from '@meandros/protocol';

/** The language that a download started now would cover. */
export function getDownloadLanguage({ language }) {
  return getContentLanguage(language ?? FALLBACK_LANGUAGE);
}

/** Returns 'connection' or 'wifi' when the network does not allow transfer, otherwise null. */
export function getWaitReason(transfer, { networkType, wifiOnly }) {
  if (networkType === 'none') return 'connection';
  return networkType === 'cellular' && wifiOnly && !transfer.allowsCellular ? 'wifi' : null;
}

/** True while a transfer runs or will run without the visitor's help. */
export function isTransferPending(record) {
  return ['queued', 'downloading', 'paused'].includes(record.state);
}

export function hasProgressBar(record) {
  return ['downloading', 'paused'].includes(record.state);
}

/** True when Download would change an installed site. */
export function isUpdatable(record) {
  if (!record.isInstalled || isTransferPending(record)) return false;
  return record.state !== 'ready' || record.needsLanguage;
}

export function getPackageSizeBytes(site, language) {
  return site.packageSizeBytesByLanguage[getContentLanguage(language)] ?? site.packageSizeBytes;
}

export function createEmptyRecord(slug) {
  return {
    siteId: slug,
    state: 'none',
    bytesDone: 0,
    bytesTotal: 0,
    contentVersion: 0,
    updatedAt: null,
    error: null,
    isInstalled: false,
    installedBytes: 0,
    needsLanguage: false,
    hasMissingFiles: false,
    waitReason: null,
    shortfallBytes: 0,
  };
}

function getInstalledFields({ installed, catalogueSite, hasMissingFiles, language }) {
  const { contentVersion } = installed.site;
  const hasNewerVersion = catalogueSite !== undefined && catalogueSite.contentVersion > contentVersion;
  return {
    state: hasNewerVersion || hasMissingFiles ? 'outdated' : 'ready',
    bytesDone: installed.sizeBytes,
    bytesTotal: installed.sizeBytes,
    contentVersion,
    updatedAt: installed.updatedAt,
    isInstalled: true,
    installedBytes: installed.sizeBytes,
    // A withdrawn site has no other language to offer.
    needsLanguage: catalogueSite !== undefined && !installed.languages.includes(language),
    hasMissingFiles,
  };
}

function getTransferFields({ transfer, activeTransferId, networkType, wifiOnly }) {
  const { bytesDone, bytesTotal, updatedAt, error } = transfer;
  const fields = { bytesDone, bytesTotal, updatedAt };
  if (error) return { ...fields, state: 'failed', error: error.code, shortfallBytes: error.shortfallBytes ?? 0 };

  const waitReason = getWaitReason(transfer, { networkType, wifiOnly });
  if (waitReason === 'connection' && transfer.hasStarted) return { ...fields, state: 'paused', waitReason };
  const isActive = waitReason === null && transfer.id === activeTransferId;
  return { ...fields, state: isActive ? 'downloading' : 'queued', waitReason };
}

/** Derives a site's record and its seven states. A transfer's state hides the state of the installed package. */
export function deriveDownloadRecord(inputs) {
  return {
    ...createEmptyRecord(inputs.slug),
    ...(inputs.installed && getInstalledFields(inputs)),
    ...(inputs.transfer && getTransferFields(inputs)),
  };
}
