/** Logs server faults without anything about the request, because the service keeps no visitor data. */
export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);

  const status = error.status ?? 500;
  if (status >= 500) console.error(error);
  response.removeHeader('ETag');
  response.set('Cache-Control', 'no-store').sendStatus(status);
}
