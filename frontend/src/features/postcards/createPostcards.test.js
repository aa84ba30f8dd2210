import { existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createStore } from 'zustand/vanilla';
import { INITIAL_CONTROL_STATE } from '../../../../dev/fakes/controlState';
import { createFakePostcardAdapters } from '../../../../test/support/fakePostcardAdapters';
import { createMemoryKeyValueStorage } from '../../../../test/support/memoryKeyValueStorage';
import { createNodeFileStorage } from '../../../../test/support/nodeFileStorage';
import { createPostcards } from './createPostcards';

const POINT = { id: 'delphi-5', siteId: 'delphi', code: 5 };
const CARD_URI = `data:image/jpeg;base64,${btoa('rendered card')}`;

let phone;

beforeEach(() => {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'meandros-postcards-'));
  phone = {
    directory,
    rootDirectory: path.join(directory, 'container'),
    controls: createStore(() => INITIAL_CONTROL_STATE),
    keyValueStorage: createMemoryKeyValueStorage(),
  };
});

afterEach(() => rmSync(phone.directory, { recursive: true }));

async function launch() {
  const fileStorage = createNodeFileStorage(phone);
  const keyValueStorage = { ...phone.keyValueStorage };
  const postcards = createPostcards({ ...createFakePostcardAdapters(phone), fileStorage, keyValueStorage });
  await postcards.hydrate();
  await postcards.removeOrphans();
  const listFiles = async () => (await fileStorage.listNames('postcards')).map((name) => `postcards/${name}`).sort();
  return { postcards, fileStorage, keyValueStorage, listFiles };
}

async function prepareDraft({ postcards }, caption) {
  await postcards.startDraft(POINT, 'Delphi');
  await postcards.setDraftSource({ uri: 'file:///photo.jpg' });
  await postcards.cropDraftSource();
  await postcards.updateDraft({ caption });
}

async function addPostcard(app, caption) {
  await prepareDraft(app, caption);
  await app.postcards.saveDraft(CARD_URI);
  return app.postcards.getState().postcards[0];
}

const getPaths = ({ imageUri, renderedUri }) => [imageUri, renderedUri].sort();

test('lists the newest postcard first', async () => {
  const app = await launch();
  await addPostcard(app, 'First');
  await addPostcard(app, 'Second');

  expect(app.postcards.getState().postcards.map(({ caption }) => caption)).toEqual(['Second', 'First']);
});

test('keeps only the cropped image and the card after Save', async () => {
  const app = await launch();

  const postcard = await addPostcard(app, 'Hello');

  expect(await app.listFiles()).toEqual(getPaths(postcard));
});

test('Delete removes the files', async () => {
  const app = await launch();
  const postcard = await addPostcard(app, 'Hello');

  await app.postcards.remove(postcard.id);

  expect(await app.listFiles()).toEqual([]);
});

test('discarding a draft removes its files', async () => {
  const app = await launch();
  await prepareDraft(app, 'Hello');

  await app.postcards.discardDraft();

  expect(await app.listFiles()).toEqual([]);
});

test('a new caption replaces the card under a new file name', async () => {
  const app = await launch();
  const original = await addPostcard(app, 'Hello');

  await app.postcards.changeCaption(original.id, 'Goodbye', CARD_URI);

  const [edited] = app.postcards.getState().postcards;
  expect(edited.renderedUri).not.toBe(original.renderedUri);
  expect(await app.listFiles()).toEqual(getPaths(edited));
});

test('a postcard opens after the container path changes', async () => {
  await addPostcard(await launch(), 'Hello');
  const movedDirectory = path.join(phone.directory, 'moved');
  renameSync(phone.rootDirectory, movedDirectory);
  phone.rootDirectory = movedDirectory;

  const app = await launch();

  expect(existsSync(new URL(app.fileStorage.getUri(app.postcards.getState().postcards[0].renderedUri)))).toBe(true);
});

test('a full disk during Save keeps the draft and adds no postcard', async () => {
  const app = await launch();
  await prepareDraft(app, 'Hello');
  phone.controls.setState({ freeSpaceBytes: 0 });

  await expect(app.postcards.saveDraft(CARD_URI)).rejects.toThrow();

  expect(app.postcards.getState()).toMatchObject({ postcards: [], draft: { caption: 'Hello' } });
});

test('a failed state write during Edit caption keeps the old postcard whole', async () => {
  const app = await launch();
  const original = await addPostcard(app, 'Hello');
  app.keyValueStorage.setItem = () => Promise.reject(new Error('Disk is full'));

  await expect(app.postcards.changeCaption(original.id, 'Goodbye', CARD_URI)).rejects.toThrow('Disk is full');

  expect(app.postcards.getState().postcards).toEqual([original]);
  expect(await app.listFiles()).toEqual(getPaths(original));
});

describe('after a kill', () => {
  /** Resolves once adapter[methodName] is called; that call never returns. */
  function killAt(adapter, methodName) {
    return new Promise((resolve) => {
      adapter[methodName] = () => new Promise(() => resolve());
    });
  }

  test.each([
    ['fileStorage', 'importFile', 'Hello'],
    ['keyValueStorage', 'setItem', 'Hello'],
    ['fileStorage', 'remove', 'Goodbye'],
  ])('at %s.%s in Edit caption, one whole postcard remains', async (adapterName, methodName, expectedCaption) => {
    const killedApp = await launch();
    const { id } = await addPostcard(killedApp, 'Hello');
    const kill = killAt(killedApp[adapterName], methodName);
    killedApp.postcards.changeCaption(id, 'Goodbye', CARD_URI);
    await kill;

    const app = await launch();

    const [postcard] = app.postcards.getState().postcards;
    expect(postcard.caption).toBe(expectedCaption);
    expect(await app.listFiles()).toEqual(getPaths(postcard));
  });

  test('in Save, the draft remains and no postcard is listed', async () => {
    const killedApp = await launch();
    await prepareDraft(killedApp, 'Hello');
    const kill = killAt(killedApp.keyValueStorage, 'setItem');
    killedApp.postcards.saveDraft(CARD_URI);
    await kill;

    const app = await launch();

    expect(app.postcards.getState()).toMatchObject({ postcards: [], draft: { caption: 'Hello' } });
  });
});

test('corrupt state deletes no file', async () => {
  const postcard = await addPostcard(await launch(), 'Hello');
  await phone.keyValueStorage.setItem('postcards/v1', '{"postcards":[{');

  const app = await launch();

  expect(await app.listFiles()).toEqual(getPaths(postcard));
});
