import { createAudio } from '@meandros/frontend/src/adapters/audio';

/** The native audio adapter, under a browser's autoplay rules. */
export function createBrowserAudio() {
  const audio = createAudio();
  const listeners = new Set();

  // expo-audio and expo-video do not handle the promise of HTMLMediaElement.play().
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      if (!['AbortError', 'NotAllowedError', 'NotSupportedError'].includes(event.reason?.name)) return;
      event.preventDefault();
      event.stopImmediatePropagation();
      // A browser refuses to play before the first tap on the page.
      if (event.reason.name === 'NotAllowedError')
        listeners.forEach((listener) => listener({ status: 'paused', positionSeconds: 0 }));
    },
    { capture: true },
  );

  function subscribe(listener) {
    listeners.add(listener);
    return audio.subscribe(listener);
  }

  return { ...audio, subscribe };
}
