import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** A whole route that shows one EmptyState. */
export function MessageScreen({ headerTitle, bottomInset, ...emptyStateProps }) {
  return (
    <Screen>
      <ScreenHeader title={headerTitle} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}>
        <EmptyState {...emptyStateProps} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
