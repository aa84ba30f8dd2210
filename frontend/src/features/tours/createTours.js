import * as v from 'valibot';
import { createPersistedStore } from '../../common/createPersistedStore';

const ProgressSchema = v.object({ tourId: v.string(), currentCode: v.nullable(v.number()), isFinished: v.boolean() });
const ToursSchema = v.object({ progressBySlug: v.optional(v.record(v.string(), ProgressSchema), {}) });

/** The visitor follows at most one tour a site. currentCode is the tour point that was opened last. */
export function createTours({ keyValueStorage }) {
  const store = createPersistedStore({ keyValueStorage, key: 'tours/v1', schema: ToursSchema });

  function updateProgress(slug, changes) {
    const { progressBySlug } = store.getState();
    store.update({ progressBySlug: { ...progressBySlug, [slug]: { ...progressBySlug[slug], ...changes } } });
  }

  function leaveTour(slug) {
    const { [slug]: endedProgress, ...progressBySlug } = store.getState().progressBySlug;
    store.update({ progressBySlug });
  }

  return {
    ...store,
    startTour: (slug, tourId) => updateProgress(slug, { tourId, currentCode: null, isFinished: false }),
    visitPoint: (slug, currentCode) => updateProgress(slug, { currentCode }),
    finishTour: (slug) => updateProgress(slug, { isFinished: true }),
    leaveTour,
    clear: () => store.update(store.getInitialState()),
  };
}
