import * as v from 'valibot';
import { createPersistedStore } from '../../common/createPersistedStore';

const PointIdsBySlugSchema = v.optional(v.record(v.string(), v.array(v.string())), {});

const HistorySchema = v.object({
  playedIds: PointIdsBySlugSchema,
  favouriteIds: PointIdsBySlugSchema,
  positionsSeconds: v.optional(v.record(v.string(), v.number()), {}),
});

/** Played points, favourites and the positions of unfinished tracks. */
export function createHistory({ keyValueStorage }) {
  const store = createPersistedStore({ keyValueStorage, key: 'history/v1', schema: HistorySchema });

  function setMembership(listName, { siteId, id }, isMember) {
    const idsBySlug = store.getState()[listName];
    const ids = idsBySlug[siteId] ?? [];
    if (ids.includes(id) === isMember) return;
    store.update({
      [listName]: { ...idsBySlug, [siteId]: isMember ? [...ids, id] : ids.filter((otherId) => otherId !== id) },
    });
  }

  function getPositionSeconds(trackId) {
    return store.getState().positionsSeconds[trackId] ?? 0;
  }

  function savePosition(trackId, seconds) {
    if (seconds === getPositionSeconds(trackId)) return;
    const { [trackId]: previousSeconds, ...otherPositions } = store.getState().positionsSeconds;
    store.update({ positionsSeconds: seconds > 0 ? { ...otherPositions, [trackId]: seconds } : otherPositions });
  }

  return {
    ...store,
    getPositionSeconds,
    savePosition,
    markPlayed: (point) => setMembership('playedIds', point, true),
    setFavourite: (point, isFavourite) => setMembership('favouriteIds', point, isFavourite),
    clear: () => store.update(store.getInitialState()),
  };
}
