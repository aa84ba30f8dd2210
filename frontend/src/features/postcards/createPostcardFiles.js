import pLimit from 'p-limit';

const DIRECTORY = 'postcards';

function listReferencedPaths({ postcards, draft }) {
  const draftPaths = [draft?.source?.uri, draft?.imageUri].filter(Boolean);
  return new Set([...postcards.flatMap(({ imageUri, renderedUri }) => [imageUri, renderedUri]), ...draftPaths]);
}

/** Keeps the postcard files in step with store: a file is whole before it is listed, and unlisted before it is removed. */
export function createPostcardFiles({ store, fileStorage, imageEditor, createUuid }) {
  const serialize = pLimit(1);

  async function removeUnreferenced(paths) {
    const referencedPaths = listReferencedPaths(store.getState());
    for (const path of paths) {
      if (!referencedPaths.has(path))
        await fileStorage.remove(path).catch((error) => console.warn(`Could not remove path "${path}"`, error));
    }
  }

  async function runChange(change, newPaths = []) {
    const previousPaths = listReferencedPaths(store.getState());
    try {
      await change();
    } finally {
      await removeUnreferenced([...previousPaths, ...newPaths]);
    }
  }

  /** Commits getChanges(state), then removes the files that the new state no longer lists. */
  function commit(getChanges) {
    return serialize(() => runChange(() => store.commit(getChanges)));
  }

  /** Moves a temporary image into storage, then commits getChanges(state, path). A new name defeats image caches. */
  function commitWithImage(temporaryUri, getChanges) {
    const path = `${DIRECTORY}/${createUuid()}.jpg`;
    async function importAndCommit() {
      await fileStorage.importFile(temporaryUri, path).finally(() => imageEditor.removeTemporaryFile(temporaryUri));
      await store.commit((state) => getChanges(state, path));
    }
    return serialize(() => runChange(importAndCommit, [path]));
  }

  /** Removes what a killed process left behind. */
  function removeOrphans() {
    return serialize(async () => {
      if (await store.hasUnreadableState()) return;
      const names = await fileStorage.listNames(DIRECTORY);
      await removeUnreferenced(names.map((name) => `${DIRECTORY}/${name}`));
    }).catch((error) => console.warn(`Could not clean up directory "${DIRECTORY}"`, error));
  }

  return { commit, commitWithImage, removeOrphans };
}
