import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

const DURATION_SECONDS = 60;

/** A video adapter that draws nothing. Tests find it by its test id, read its props and fire its change event. */
export function FakeVideoSurface({ ref, ...props }) {
  const { onChange, shouldAutoplay } = props;
  useImperativeHandle(ref, () => ({
    play: () => onChange({ isPlaying: true }),
    pause: () => onChange({ isPlaying: false }),
    seek: (positionSeconds) => onChange({ positionSeconds }),
  }));

  const reportReady = useEffectEvent(() =>
    onChange({ isLoading: false, isPlaying: shouldAutoplay, durationSeconds: DURATION_SECONDS }),
  );
  useEffect(() => reportReady(), []);

  return <View testID="video-surface" {...props} />;
}
