import { router } from 'expo-router';

/** tab is 'map', 'keypad' or 'points'; without it the site opens on its overview. */
export function getSiteHref(slug, tab = '') {
  return `/site/${slug}/${tab}`;
}

export function getPointHref(slug, code) {
  return `/point/${slug}/${code}`;
}

export function getTourHref(slug, tourId) {
  return `/tour/${slug}/${encodeURIComponent(tourId)}`;
}

/** A route that a link opened has no history, so it goes to the site list. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** slug is the site that is open, so that a sign of another site asks first. */
export function getScannerHref(slug) {
  return `/scan?slug=${slug}`;
}

export function getPostcardEditorHref(slug, code) {
  return `/postcard/new?slug=${slug}&code=${code}`;
}

/** True for the navigation action of a Back button, a swipe or Android's Back key. */
export function isBackAction({ type }) {
  return type === 'GO_BACK' || type === 'POP';
}
