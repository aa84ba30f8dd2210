import { LANGUAGES } from '@meandros/protocol';
import * as v from 'valibot';
import { createPersistedStore } from '../../common/createPersistedStore';

const PreferencesSchema = v.object({
  language: v.optional(v.nullable(v.picklist(LANGUAGES)), null),
  autoplay: v.optional(v.boolean(), true),
  wifiOnly: v.optional(v.boolean(), true),
  lastSiteId: v.optional(v.nullable(v.string()), null),
  playbackRate: v.optional(v.number(), 1),
  proximityAutoplay: v.optional(v.boolean(), false),
});

export function createPreferences({ keyValueStorage }) {
  return createPersistedStore({ keyValueStorage, key: 'preferences/v1', schema: PreferencesSchema });
}
