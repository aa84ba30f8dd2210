import { act, render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { VideoView } from 'expo-video';
import { createRef } from 'react';
import { VideoSurface } from './VideoSurface';

let mockPlayer;

jest.mock('expo-video', () => {
  const { useState } = require('react');
  return {
    VideoView: jest.fn(() => null),
    useVideoPlayer: (source, setUp) => useState(() => setUp(mockPlayer) ?? mockPlayer)[0],
  };
});

/** Has Android's defaults and, as on iOS, starts to play when its rate is set. */
function createPlayer(status) {
  let rate = 1;
  const player = Object.assign(new EventEmitter(), {
    status,
    playing: false,
    currentTime: 0,
    duration: 40,
    audioMixingMode: 'auto',
    preservesPitch: false,
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
  });
  return Object.defineProperty(player, 'playbackRate', {
    get: () => rate,
    set(newRate) {
      rate = newRate;
      player.playing = true;
    },
  });
}

/** state collects every change that the surface reports. */
function renderSurface({ initialStatus = 'loading', ...props } = {}) {
  mockPlayer = createPlayer(initialStatus);
  const state = {};
  const defaultProps = { uri: 'file:///video.mp4', isSilent: false, rate: 1, startSeconds: 0, shouldAutoplay: false };
  const createElement = (changedProps) => (
    <VideoSurface
      {...defaultProps}
      {...props}
      {...changedProps}
      onChange={(changes) => Object.assign(state, changes)}
    />
  );
  const { rerender } = render(createElement());
  return { state, setProps: (changedProps) => rerender(createElement(changedProps)) };
}

const emitEvent = (name, payload) => act(() => mockPlayer.emit(name, payload));
const emitStatus = (status) => emitEvent('statusChange', { status });

test('a silent video loops muted and mixes with other audio', () => {
  renderSurface({ isSilent: true });

  expect(mockPlayer).toMatchObject({ muted: true, loop: true, audioMixingMode: 'mixWithOthers' });
});

test('a narrated video plays once and does not mix', () => {
  renderSurface({ isSilent: false });

  expect(mockPlayer).toMatchObject({ muted: false, loop: false, audioMixingMode: 'doNotMix' });
});

test('shows the whole frame in a view that Android can clip and overlap', () => {
  renderSurface();

  expect(VideoView.mock.lastCall[0]).toMatchObject({ contentFit: 'contain', surfaceType: 'textureView' });
});

test('starts at startSeconds when it is ready', () => {
  renderSurface({ startSeconds: 17, shouldAutoplay: true });

  emitStatus('readyToPlay');

  expect(mockPlayer).toMatchObject({ currentTime: 17, playing: true });
});

test('stays paused without shouldAutoplay', () => {
  renderSurface({ shouldAutoplay: false });

  emitStatus('readyToPlay');

  expect(mockPlayer.playing).toBe(false);
});

test('does not start again when it is ready after buffering', () => {
  renderSurface({ initialStatus: 'readyToPlay', shouldAutoplay: true });
  mockPlayer.pause();

  emitStatus('loading');
  emitStatus('readyToPlay');

  expect(mockPlayer.playing).toBe(false);
});

test.each([
  ['readyToPlay', { isLoading: false, hasFailed: false, durationSeconds: 40 }],
  ['error', { isLoading: false, hasFailed: true }],
])('reports the status %s that precedes its listener', (initialStatus, expectedState) => {
  expect(renderSurface({ initialStatus }).state).toEqual(expectedState);
});

test('reports no position while it loads', () => {
  const { state } = renderSurface({ startSeconds: 17 });

  emitEvent('timeUpdate', { currentTime: 0 });

  expect(state).not.toHaveProperty('positionSeconds');
});

test.each([
  ['timeUpdate', { currentTime: 3 }, { positionSeconds: 3 }],
  ['playingChange', { isPlaying: true }, { isPlaying: true }],
  ['playToEnd', undefined, { hasEnded: true }],
  ['statusChange', { status: 'error' }, { hasFailed: true }],
])('reports the event %s', (name, payload, expectedChanges) => {
  const { state } = renderSurface({ initialStatus: 'readyToPlay' });

  emitEvent(name, payload);

  expect(state).toMatchObject(expectedChanges);
});

test.each([false, true])('a rate change keeps playing at %s', (isPlaying) => {
  const { setProps } = renderSurface({ initialStatus: 'readyToPlay', shouldAutoplay: isPlaying });

  setProps({ rate: 1.5 });

  expect(mockPlayer).toMatchObject({ playbackRate: 1.5, playing: isPlaying });
});

test('preserves the pitch at any rate', () => {
  renderSurface({ rate: 0.75 });

  expect(mockPlayer.preservesPitch).toBe(true);
});

test('seeks and plays through its ref', () => {
  const ref = createRef();
  renderSurface({ ref, initialStatus: 'readyToPlay' });

  ref.current.seek(9);
  ref.current.play();

  expect(mockPlayer).toMatchObject({ currentTime: 9, playing: true });
});
