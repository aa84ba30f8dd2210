import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../common/ServicesContext';
import { Card } from '../../components/Card';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDockHeight } from '../../features/player/useDockHeight';
import { LANGUAGE_NAMES } from '../../features/preferences/languageNames';
import { spacing } from '../../theme';
import { ClearHistoryRow } from './ClearHistoryRow';
import { SettingsRow } from './SettingsRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { language, autoplay, wifiOnly } = useStore(preferences);
  const dockHeight = useDockHeight();

  return (
    <Screen>
      <ScrollView contentContainerStyle={{ paddingBottom: dockHeight }}>
        <PageTitle title={t('settings.title')} />
        <Group title={t('settings.guide')}>
          <SettingsRow
            icon="translate"
            label={t('settings.language')}
            hint={LANGUAGE_NAMES[language]}
            onPress={() => router.push('/language')}
          />
          <SettingsRow
            icon="play-circle-outline"
            label={t('settings.autoplay')}
            hint={t('settings.autoplay_hint')}
            isOn={autoplay}
            onPress={() => preferences.update({ autoplay: !autoplay })}
          />
          <ClearHistoryRow />
        </Group>
        <Group title={t('settings.downloads')}>
          <SettingsRow
            isLast
            icon="wifi"
            label={t('settings.wifi_only')}
            hint={t('settings.wifi_only_hint')}
            isOn={wifiOnly}
            onPress={() => preferences.update({ wifiOnly: !wifiOnly })}
          />
        </Group>
        <Group title="Meandros">
          <SettingsRow icon="information-outline" label={t('settings.about')} onPress={() => router.push('/about')} />
          <SettingsRow
            isLast
            icon="shield-check-outline"
            label={t('settings.privacy')}
            hint={t('settings.privacy_hint')}
            onPress={() => router.push('/privacy')}
          />
        </Group>
      </ScrollView>
    </Screen>
  );
}

function Group({ title, children }) {
  return (
    <View style={styles.group}>
      <Text variant="bodyBold" role="heading" color="textMuted" style={styles.groupTitle}>
        {title}
      </Text>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.page, paddingBottom: spacing.page, gap: spacing.sm },
  groupTitle: { paddingLeft: spacing.xs },
  card: { paddingVertical: 0, paddingHorizontal: 14 },
});
