import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../components/MessageScreen';
import { usePostcards } from '../../features/postcards/usePostcards';
import { PostcardView } from './PostcardView';

export function PostcardScreen() {
  const { t } = useTranslation();
  const { id, saved } = useLocalSearchParams();
  const postcard = usePostcards((state) => state.postcards.find((candidate) => candidate.id === id));

  if (!postcard)
    return (
      <MessageScreen
        icon="image-off-outline"
        title={t('postcards.unknown')}
        action={{ label: t('postcards.title'), onPress: () => router.dismissTo('/postcards') }}
      />
    );

  return <PostcardView postcard={postcard} isJustSaved={saved === 'yes'} />;
}
