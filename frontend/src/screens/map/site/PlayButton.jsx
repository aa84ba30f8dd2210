import { useTranslation } from 'react-i18next';
import { joinLabels } from '../../../common/joinLabels';
import { useServices } from '../../../common/ServicesContext';
import { IconButton } from '../../../components/IconButton';
import { isActiveStatus } from '../../../features/player/createPlayer';
import { usePlayer } from '../../../features/player/usePlayer';
import { useLocalize } from '../../../features/preferences/usePreference';

export function PlayButton({ track }) {
  const { t } = useTranslation();
  const { player } = useServices();
  const title = useLocalize()(track.point.titles);
  const isPlaying = usePlayer((state) => state.track?.id === track.id && isActiveStatus(state.status));
  return (
    <IconButton
      variant="tonal"
      icon={isPlaying ? 'pause' : 'play'}
      label={joinLabels(isPlaying ? t('player.pause') : t('player.play'), title)}
      onPress={() => (isPlaying ? player.pause() : player.play(track))}
    />
  );
}
