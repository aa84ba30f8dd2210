import { CONTENT_LANGUAGES, SiteSchema, SlugSchema } from '@meandros/protocol';
import * as v from 'valibot';
import { createPersistedStore } from '../../common/createPersistedStore';

const LanguagesSchema = v.array(v.picklist(CONTENT_LANGUAGES));

const InstalledSchema = v.object({
  site: SiteSchema,
  languages: LanguagesSchema,
  manifestId: v.string(),
  sizeBytes: v.number(),
  updatedAt: v.string(),
});

const TransferSchema = v.object({
  id: v.string(),
  site: SiteSchema,
  languages: LanguagesSchema,
  allowsCellular: v.boolean(),
  hasStarted: v.boolean(),
  // A checkpoint, written when the job starts and stops. Live progress is kept in memory.
  bytesDone: v.number(),
  bytesTotal: v.number(),
  error: v.nullable(v.object({ code: v.string(), message: v.string(), shortfallBytes: v.optional(v.number()) })),
  updatedAt: v.string(),
});

const StoredDownloadsSchema = v.object({
  installed: v.optional(v.record(SlugSchema, InstalledSchema), {}),
  transfers: v.optional(v.record(SlugSchema, TransferSchema), {}),
});

function omitSlug(valuesBySlug, slug) {
  const { [slug]: omittedValue, ...otherValues } = valuesBySlug;
  return otherValues;
}

/** What is installed, kept apart from what is being transferred, so a failed update leaves the old version whole. */
export function createStoredDownloads(keyValueStorage) {
  const store = createPersistedStore({ keyValueStorage, key: 'downloads/v1', schema: StoredDownloadsSchema });
  let lastSave = Promise.resolve();

  function update(changes) {
    lastSave = store.update(changes);
    return lastSave;
  }

  // A transfer that was cancelled or replaced must not write anything.
  const isCurrent = (transfer) => store.getState().transfers[transfer.site.slug]?.id === transfer.id;

  /** Puts transfer at the end of the queue, in place of any other transfer of its site. */
  function enqueueTransfer(transfer) {
    const { slug } = transfer.site;
    return update(({ transfers }) => ({ transfers: { ...omitSlug(transfers, slug), [slug]: transfer } }));
  }

  async function updateTransfer(transfer, changes) {
    if (!isCurrent(transfer)) return;
    const { slug } = transfer.site;
    const updatedAt = new Date().toISOString();
    await update(({ transfers }) => ({
      transfers: { ...transfers, [slug]: { ...transfers[slug], ...changes, updatedAt } },
    }));
  }

  /** Switches to the new package and ends transfer in one write. */
  function installPackage(transfer, { site, sizeBytes }) {
    const updatedAt = new Date().toISOString();
    const record = { site, languages: transfer.languages, manifestId: transfer.id, sizeBytes, updatedAt };
    return store.commit(({ installed, transfers }) =>
      isCurrent(transfer)
        ? { installed: { ...installed, [site.slug]: record }, transfers: omitSlug(transfers, site.slug) }
        : {},
    );
  }

  const removeTransfer = (slug) => update(({ transfers }) => ({ transfers: omitSlug(transfers, slug) }));

  const removeSite = (slug) =>
    update(({ installed, transfers }) => ({
      installed: omitSlug(installed, slug),
      transfers: omitSlug(transfers, slug),
    }));

  const { getState, subscribe, hydrate, hasUnreadableState } = store;
  return {
    getState,
    subscribe,
    hydrate,
    hasUnreadableState,
    enqueueTransfer,
    updateTransfer,
    installPackage,
    removeTransfer,
    removeSite,
    save: () => update({}),
    waitForSave: () => lastSave,
  };
}
