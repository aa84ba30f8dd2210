import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getPostcardEditorHref } from '../../common/navigation';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { useDockHeight } from '../../features/player/useDockHeight';
import { usePostcards } from '../../features/postcards/usePostcards';
import { spacing } from '../../theme';
import { PostcardTile, TILE_MARGIN } from './PostcardTile';
import { SampleCards } from './SampleCards';

// Each tile decodes a full-size card, so fewer are prepared off screen than the default.
const DRAW_DISTANCE = 40;

export function PostcardsScreen() {
  const { t } = useTranslation();
  const postcards = usePostcards((state) => state.postcards);
  const dockHeight = useDockHeight();

  if (postcards.length === 0) {
    return (
      <Screen>
        <ScrollView contentContainerStyle={[styles.empty, { paddingBottom: dockHeight }]}>
          <PageTitle title={t('postcards.title')} />
          <UnfinishedNotice />
          <EmptyState
            illustration={<SampleCards />}
            title={t('postcards.empty')}
            message={t('postcards.empty_message')}
            action={{ label: t('common.explore_sites'), onPress: () => router.navigate('/') }}
          />
        </ScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <FlashList
        data={postcards}
        numColumns={2}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(postcard) => postcard.id}
        renderItem={({ item }) => <PostcardTile postcard={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom: dockHeight }}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle title={t('postcards.title')} subtitle={t('postcards.count', { count: postcards.length })} />
            <UnfinishedNotice />
          </View>
        }
      />
    </Screen>
  );
}

/** A draft outlives the editor only when the app was closed during editing. */
function UnfinishedNotice() {
  const { t } = useTranslation();
  const draft = usePostcards((state) => state.draft);
  if (!draft?.hasChanges) return null;
  return (
    <Notice
      icon="pencil-outline"
      message={t('postcards.unfinished', { siteName: draft.siteName })}
      action={{
        label: t('postcards.continue'),
        onPress: () => router.push(getPostcardEditorHref(draft.siteId, draft.pointCode)),
      }}
      style={styles.notice}
    />
  );
}

const GRID_PADDING = spacing.page - TILE_MARGIN;

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  header: { marginHorizontal: -GRID_PADDING },
  notice: { marginHorizontal: spacing.page, marginBottom: spacing.md },
});
