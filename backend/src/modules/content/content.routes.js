import compression from 'compression';
import { Router } from 'express';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isIndexPath, isSiteFilePath } from '../../common/publishedPaths.js';

const SITE_FILE_OPTIONS = { immutable: true, maxAge: '1y' };

// Offsets refer to the stored bytes, so a response to a Range request is never compressed.
function shouldCompress(request, response) {
  return !request.headers.range && compression.filter(request, response);
}

/** response.send derives the ETag from the body, so it also changes with a same-size edit within one second. */
async function sendIndex(response, filePath, next) {
  try {
    const body = await readFile(filePath);
    response.set('Cache-Control', 'no-cache').type('json').send(body);
  } catch (error) {
    next(error.code === 'ENOENT' ? undefined : error);
  }
}

/** Serves only the three kinds of path in the protocol, whatever else contentDirectory holds. */
export function createContentRouter(contentDirectory) {
  const router = Router();

  router.get(/.*/, compression({ filter: shouldCompress }), (request, response, next) => {
    const relativePath = request.path.slice(1);
    if (isIndexPath(relativePath)) return sendIndex(response, path.join(contentDirectory, relativePath), next);
    if (isSiteFilePath(relativePath))
      return response.sendFile(relativePath, { ...SITE_FILE_OPTIONS, root: contentDirectory });
    next();
  });

  return router;
}
