import { isActiveStatus } from '../player/createPlayer';
import { findNearbyPoints } from './distances';

const ARRIVAL_RADIUS_METERS = 20;
const MAX_ACCURACY_METERS = 25;

/** The points that may start by themselves at position, nearest first. playback is the player's state. */
export function findAutoplayPoints({ points, position, playback, excludedIds }) {
  if (position.accuracy > MAX_ACCURACY_METERS || isActiveStatus(playback.status)) return [];

  const reachedPoints = findNearbyPoints(points, position, ARRIVAL_RADIUS_METERS).map(({ point }) => point);
  // A pause is a request for silence, which holds until the visitor walks away from that point.
  const isPausedHere = playback.status === 'paused' && reachedPoints.some(({ id }) => id === playback.track?.point.id);
  return isPausedHere ? [] : reachedPoints.filter(({ id }) => !excludedIds.has(id));
}
