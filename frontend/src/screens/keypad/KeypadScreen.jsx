import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getPointHref, getScannerHref } from '../../common/navigation';
import { useAdapters } from '../../common/ServicesContext';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDownloadRecord } from '../../features/downloads/useDownloadRecord';
import { useDockHeight } from '../../features/player/useDockHeight';
import { SiteContentGate } from '../../features/points/components/SiteContentGate';
import { useSiteSlug } from '../../features/points/SiteSlugContext';
import { useLocalize } from '../../features/preferences/usePreference';
import { spacing } from '../../theme';
import { appendDigit } from './appendDigit';
import { CodeDisplay } from './CodeDisplay';
import { Keys } from './Keys';

const SKELETON_HEIGHTS = [140, 66, 66, 66, 66];

export function KeypadScreen() {
  const slug = useSiteSlug();
  const dockHeight = useDockHeight();
  return (
    <SiteContentGate slug={slug} skeletonHeights={SKELETON_HEIGHTS} bottomInset={dockHeight}>
      {({ site, details }) => <Keypad site={site} details={details} bottomInset={dockHeight} />}
    </SiteContentGate>
  );
}

function Keypad({ site, details, bottomInset }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const localize = useLocalize();
  const { isInstalled } = useDownloadRecord(site.slug);
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const point = details.pointsByCode.get(Number(digits));

  function changeDigits(newDigits) {
    haptics.playTick();
    setDigits(newDigits);
    setRejectionCount(0);
  }

  function handleGo() {
    if (point) {
      router.push(getPointHref(site.slug, point.code));
      changeDigits('');
    } else {
      haptics.playError();
      setRejectionCount(rejectionCount + 1);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={localize(site.names)}
        subtitle={isInstalled ? t('common.available_offline') : t('common.not_downloaded')}
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}>
        <CodeDisplay
          digits={digits}
          point={point}
          details={details}
          rejectionCount={rejectionCount}
          onOpen={handleGo}
        />
        <Keys
          // After a rejected code, a digit starts a new one.
          onDigit={(digit) => changeDigits(appendDigit(rejectionCount > 0 ? '' : digits, digit))}
          onBackspace={() => changeDigits(digits.slice(0, -1))}
          onClear={() => changeDigits('')}
        />
        <View style={styles.actions}>
          <Button
            variant="outline"
            icon="qrcode-scan"
            label={t('keypad.qr')}
            maxFontScale={1.3}
            onPress={() => router.push(getScannerHref(site.slug))}
            style={styles.scan}
          />
          <Button
            trailingIcon="arrow-right"
            label={t('keypad.go')}
            maxFontScale={1.3}
            disabled={digits === ''}
            onPress={handleGo}
            style={styles.go}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, justifyContent: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', gap: 10 },
  scan: { minWidth: '31%', paddingHorizontal: spacing.md },
  go: { flex: 1 },
});
