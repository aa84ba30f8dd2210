import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getSiteHref } from '../../common/navigation';
import { MessageScreen } from '../../components/MessageScreen';
import { SiteContentGate } from '../../features/points/components/SiteContentGate';
import { PointPage } from './PointPage';

const SKELETON_HEIGHTS = [260, 56, 128, 160];

export function PointScreen() {
  const { t } = useTranslation();
  const { slug, code, autoplay } = useLocalSearchParams();
  return (
    <SiteContentGate slug={slug} skeletonHeights={SKELETON_HEIGHTS}>
      {({ site, details }) => {
        const point = details.pointsByCode.get(Number(code));
        if (point)
          return (
            <PointPage
              key={point.id}
              site={site}
              details={details}
              point={point}
              isAutoplayAllowed={autoplay !== 'off'}
            />
          );
        return (
          <MessageScreen
            icon="dialpad"
            title={t('keypad.no_match')}
            action={{ label: t('point.open_keypad'), onPress: () => router.dismissTo(getSiteHref(slug, 'keypad')) }}
          />
        );
      }}
    </SiteContentGate>
  );
}
