import { createPersistedStore } from '../../common/createPersistedStore';
import { createPostcardFiles } from './createPostcardFiles';
import { CENTERED_CROP, getCropRectangle } from './crop';
import { POSTCARD_SIZE } from './postcardFormat';
import { PostcardsSchema } from './postcardSchemas';

const MAX_SOURCE_SIDE = 3600;

const BLANK_DRAFT = {
  stepIndex: 0,
  hasChanges: false,
  source: null,
  crop: CENTERED_CROP,
  imageUri: null,
  imageCredit: null,
  templateId: 'meander',
  caption: '',
};

/** The saved postcards, newest first, and the one draft. A rejected action leaves both as they were. */
export function createPostcards({ keyValueStorage, fileStorage, imageEditor, createUuid }) {
  const store = createPersistedStore({ keyValueStorage, key: 'postcards/v1', schema: PostcardsSchema });
  const files = createPostcardFiles({ store, fileStorage, imageEditor, createUuid });

  function startDraft(point, siteName) {
    const draft = {
      ...BLANK_DRAFT,
      id: createUuid(),
      siteId: point.siteId,
      pointId: point.id,
      pointCode: point.code,
      siteName,
    };
    return files.commit(() => ({ draft }));
  }

  function updateDraft(changes) {
    const { draft } = store.getState();
    return store.update({ draft: draft && { ...draft, hasChanges: true, ...changes } });
  }

  /** The draft can be discarded while its image is processed; the result is then dropped. */
  function commitDraftImage(draftId, temporaryUri, getChanges) {
    return files.commitWithImage(temporaryUri, ({ draft }, path) =>
      draft?.id === draftId ? { draft: { ...draft, ...getChanges(path) } } : {},
    );
  }

  async function setDraftSource({ uri, imageKey = null, credit = null }) {
    const { id } = store.getState().draft;
    const { width, height, ...image } = await imageEditor.normalize(uri, MAX_SOURCE_SIDE);
    await commitDraftImage(id, image.uri, (path) => ({
      source: { uri: path, width, height, imageKey },
      crop: CENTERED_CROP,
      imageUri: null,
      imageCredit: credit,
    }));
  }

  async function cropDraftSource() {
    const { id, source, crop } = store.getState().draft;
    const image = await imageEditor.crop(fileStorage.getUri(source.uri), getCropRectangle(source, crop), POSTCARD_SIZE);
    await commitDraftImage(id, image.uri, (path) => ({ imageUri: path }));
  }

  /** temporaryUri is the captured card. A second call finds no draft and adds nothing. */
  function saveDraft(temporaryUri) {
    const createdAt = new Date().toISOString();
    return files.commitWithImage(temporaryUri, ({ postcards, draft }, renderedUri) => {
      if (!draft) return {};
      const { pointCode, stepIndex, hasChanges, source, crop, ...card } = draft;
      const postcard = { ...card, caption: card.caption.trim(), renderedUri, createdAt, updatedAt: createdAt };
      return { postcards: [postcard, ...postcards], draft: null };
    });
  }

  /** temporaryUri is the card captured with the new caption. */
  function changeCaption(id, caption, temporaryUri) {
    const updatedAt = new Date().toISOString();
    return files.commitWithImage(temporaryUri, ({ postcards }, renderedUri) => ({
      postcards: postcards.map((postcard) =>
        postcard.id === id ? { ...postcard, caption: caption.trim(), renderedUri, updatedAt } : postcard,
      ),
    }));
  }

  return {
    ...store,
    startDraft,
    updateDraft,
    setDraftSource,
    cropDraftSource,
    saveDraft,
    changeCaption,
    discardDraft: () => files.commit(() => ({ draft: null })),
    remove: (id) =>
      files.commit(({ postcards }) => ({ postcards: postcards.filter((postcard) => postcard.id !== id) })),
    removeOrphans: files.removeOrphans,
  };
}
