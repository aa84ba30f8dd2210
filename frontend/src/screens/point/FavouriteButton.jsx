import { useTranslation } from 'react-i18next';
import { useServices } from '../../common/ServicesContext';
import { IconButton } from '../../components/IconButton';
import { useFavouriteIds } from '../../features/history/useHistory';

export function FavouriteButton({ point }) {
  const { t } = useTranslation();
  const { history } = useServices();
  const isFavourite = useFavouriteIds(point.siteId).has(point.id);
  return (
    <IconButton
      variant="scrim"
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'accent' : 'textInverse'}
      label={isFavourite ? t('point.remove_favourite') : t('point.add_favourite')}
      onPress={() => history.setFavourite(point, !isFavourite)}
    />
  );
}
