import { offsetNorth } from '../../../../test/fixtures/offsetNorth';
import { findAutoplayPoints } from './findAutoplayPoints';

const POSITION = { lat: 37.9715, lon: 23.7267, accuracy: 5 };
const near = { id: 'near', ...offsetNorth(POSITION, 5) };
const next = { id: 'next', ...offsetNorth(POSITION, 15) };
const far = { id: 'far', ...offsetNorth(POSITION, 60) };

function findPoints({ position = POSITION, playback = { status: 'paused', track: null }, excludedIds = [] } = {}) {
  return findAutoplayPoints({ points: [far, next, near], position, playback, excludedIds: new Set(excludedIds) });
}

test('offers the reached points, nearest first', () => {
  expect(findPoints()).toEqual([near, next]);
});

test('leaves out an excluded point', () => {
  expect(findPoints({ excludedIds: ['near'] })).toEqual([next]);
});

test('offers nothing for an accuracy of 40 m', () => {
  expect(findPoints({ position: { ...POSITION, accuracy: 40 } })).toEqual([]);
});

test.each(['playing', 'buffering'])('offers nothing while a narration is %s', (status) => {
  expect(findPoints({ playback: { status, track: { point: far } } })).toEqual([]);
});

test('offers nothing beside a paused point', () => {
  expect(findPoints({ playback: { status: 'paused', track: { point: near } } })).toEqual([]);
});

test('offers points again once the visitor has left the paused one', () => {
  expect(findPoints({ playback: { status: 'paused', track: { point: far } } })).toEqual([near, next]);
});
