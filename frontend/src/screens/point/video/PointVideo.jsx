import { resolveLanguage } from '@meandros/protocol';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../common/ServicesContext';
import { Notice } from '../../../components/Notice';
import { useFileUris } from '../../../features/points/useFileUris';
import { useSiteFileText } from '../../../features/points/useSiteFileText';
import { useLanguage } from '../../../features/preferences/usePreference';
import { spacing } from '../../../theme';
import { DownloadNotice } from '../DownloadNotice';
import { FallbackNotice } from '../FallbackNotice';
import { parseSubtitles } from './parseSubtitles';
import { VideoPlayer } from './VideoPlayer';

export function NarratedVideo({ point }) {
  const { t } = useTranslation();
  const { getImageUri, getMediaUri } = useFileUris(point.siteId);
  const subtitleLanguage = resolveLanguage(point.subtitleKeys, useLanguage());
  const subtitles = useSiteFileText(point.siteId, point.subtitleKeys[subtitleLanguage]);
  const cues = useMemo(() => subtitles.text && parseSubtitles(subtitles.text), [subtitles.text]);
  const uri = getMediaUri(point.videoKey);
  if (!uri) return <DownloadNotice slug={point.siteId} />;

  return (
    <>
      <VideoPlayer
        label={t('point.video')}
        uri={uri}
        posterUri={point.imageKeys[0] && getImageUri(point.imageKeys[0])}
        cues={cues}
      />
      {subtitles.hasFailed && (
        <Notice
          isError
          message={t('video.subtitles_error')}
          action={{ label: t('common.retry'), onPress: subtitles.retry }}
        />
      )}
      <FallbackNotice messageKey="point.subtitles_fallback" usedLanguage={subtitleLanguage} />
    </>
  );
}

/** Watching it to the end counts as playing the point. */
export function SignVideo({ point }) {
  const { t } = useTranslation();
  const { history } = useServices();
  const uri = useFileUris(point.siteId).getMediaUri(point.signVideoKey);
  if (!uri) return <DownloadNotice slug={point.siteId} style={styles.notice} />;

  return <VideoPlayer isSignVideo label={t('point.sign_video')} uri={uri} onEnd={() => history.markPlayed(point)} />;
}

const styles = StyleSheet.create({ notice: { margin: spacing.page } });
