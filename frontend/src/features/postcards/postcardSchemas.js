import * as v from 'valibot';
import { TEMPLATE_IDS } from './postcardFormat';

// Every URI here is a path relative to the file storage, because iOS moves the app's container.
const cardEntries = {
  id: v.string(),
  siteId: v.string(),
  pointId: v.string(),
  siteName: v.string(),
  imageCredit: v.nullable(v.string()),
  templateId: v.picklist(TEMPLATE_IDS),
  caption: v.string(),
};

const PostcardSchema = v.object({
  ...cardEntries,
  imageUri: v.string(),
  renderedUri: v.string(),
  createdAt: v.string(),
  updatedAt: v.string(),
});

const DraftSchema = v.object({
  ...cardEntries,
  pointCode: v.number(),
  stepIndex: v.number(),
  hasChanges: v.boolean(),
  // The uncropped image; imageKey is null for the visitor's own photo.
  source: v.nullable(
    v.object({ uri: v.string(), width: v.number(), height: v.number(), imageKey: v.nullable(v.string()) }),
  ),
  crop: v.object({ scale: v.number(), offsetX: v.number(), offsetY: v.number() }),
  imageUri: v.nullable(v.string()),
});

/** The draft shares an entry with the list, so that one write turns it into a postcard. */
export const PostcardsSchema = v.object({
  postcards: v.optional(v.array(PostcardSchema), []),
  draft: v.optional(v.nullable(DraftSchema), null),
});
