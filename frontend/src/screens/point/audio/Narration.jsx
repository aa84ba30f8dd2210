import { getContentLanguage } from '@meandros/protocol';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../common/ServicesContext';
import { Notice } from '../../../components/Notice';
import { getTrackId } from '../../../features/player/createTrack';
import { usePlayer, useTrackFactory } from '../../../features/player/usePlayer';
import { useLanguage } from '../../../features/preferences/usePreference';
import { DownloadNotice } from '../DownloadNotice';
import { FallbackNotice } from '../FallbackNotice';
import { AudioPlayer } from './AudioPlayer';
import { useAutoplay } from './useAutoplay';

export function Narration({ site, details, point, isAutoplayAllowed }) {
  const { t } = useTranslation();
  const { history, player } = useServices();
  const language = getContentLanguage(useLanguage());
  const availableTrack = useTrackFactory(site, details)(point);
  const loadedTrack = usePlayer(({ track }) => (track?.id === getTrackId(point, language) ? track : null));
  const status = usePlayer((state) => (loadedTrack ? state.status : 'paused'));
  const track = loadedTrack ?? availableTrack;
  const hasAudio = Object.keys(point.audioKeys).length > 0;
  useAutoplay(availableTrack, isAutoplayAllowed);

  // With nothing to listen to, opening the point completes it.
  useEffect(() => {
    if (!hasAudio) history.markPlayed(point);
  }, [history, hasAudio, point]);

  if (!hasAudio) return <Notice icon="volume-off" message={t('point.no_audio')} />;
  if (!track) return <DownloadNotice slug={site.slug} />;

  const handlePlay = () => player.play(availableTrack ?? loadedTrack);
  return (
    <>
      {status === 'error' ? (
        <Notice isError message={t('player.error')} action={{ label: t('common.retry'), onPress: handlePlay }} />
      ) : (
        <AudioPlayer track={track} status={status} onPlay={handlePlay} />
      )}
      <FallbackNotice
        messageKey={point.audioKeys[language] ? 'point.audio_fallback_offline' : 'point.audio_fallback'}
        usedLanguage={track.language}
      />
    </>
  );
}
