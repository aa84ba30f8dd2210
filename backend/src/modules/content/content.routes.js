import compression from 'compression';
import { Router } from 'express';
import { readFile, realpath } from 'node:fs/promises';
import path from 'node:path';
import { isIndexPath, isSiteFilePath } from '../../common/publishedPaths.js';

const SITE_FILE_OPTIONS = { immutable: true, maxAge: '1y' };
const MISSING_FILE_CODES = ['ENOENT', 'ENOTDIR', 'ENAMETOOLONG'];

// Offsets refer to the stored bytes, so a response to a Range request is never compressed.
function shouldCompress(request, response) {
  return !request.headers.range && compression.filter(request, response);
}

/** True for a path of the protocol that exists and passes through no symbolic link below contentDirectory. */
async function isPublished(contentDirectory, relativePath) {
  if (!isIndexPath(relativePath) && !isSiteFilePath(relativePath)) return false;
  try {
    const expectedPath = path.join(await realpath(contentDirectory), relativePath);
    return (await realpath(expectedPath)) === expectedPath;
  } catch (error) {
    if (MISSING_FILE_CODES.includes(error.code)) return false;
    throw error;
  }
}

export function createContentRouter(contentDirectory) {
  const router = Router();

  router.get(/.*/, compression({ filter: shouldCompress }), async (request, response, next) => {
    const relativePath = request.path.slice(1);
    if (!(await isPublished(contentDirectory, relativePath))) return next();
    if (isSiteFilePath(relativePath))
      return response.sendFile(relativePath, { ...SITE_FILE_OPTIONS, root: contentDirectory });

    // response.send derives the ETag from the body, so it changes even when the size and the mtime do not.
    const body = await readFile(path.join(contentDirectory, relativePath));
    response.set('Cache-Control', 'no-cache').type('json').send(body);
  });

  return router;
}
