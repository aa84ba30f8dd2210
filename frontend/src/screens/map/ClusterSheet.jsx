import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { MapPointRow } from './MapPointRow';

/** Lists the points that share one marker. */
export function ClusterSheet({ points, highlights, onOpenPoints, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('map.cluster_title', { count: points.length })} onClose={onClose}>
      <View>
        {points.map((point, index) => (
          <MapPointRow
            key={point.id}
            point={point}
            highlights={highlights}
            isLast={index === points.length - 1}
            onOpenPoints={onOpenPoints}
          />
        ))}
      </View>
    </Sheet>
  );
}
