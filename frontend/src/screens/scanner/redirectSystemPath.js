// guide://host/path is a URL that the router can match itself, such as the development client's.
const PAYLOAD_LINK_PATTERN = /^guide:(?!\/)/;

/** A QR payload has no path for the router to match, so it becomes a parameter of the link route. */
export function redirectSystemPath({ path }) {
  return PAYLOAD_LINK_PATTERN.test(path) ? `/link?${new URLSearchParams({ payload: path })}` : path;
}
