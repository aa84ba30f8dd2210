// A CDN must not remember a 404, because the next publish may create the file.
export function handleNotFound(request, response) {
  response.set('Cache-Control', 'no-store').sendStatus(404);
}
