import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { getPointHref } from '../../common/navigation';
import { useHighlights } from '../../features/map/useHighlights';
import { useDockHeight } from '../../features/player/useDockHeight';
import { SiteContentGate } from '../../features/points/components/SiteContentGate';
import { useSiteSlug } from '../../features/points/SiteSlugContext';
import { ClusterSheet } from './ClusterSheet';
import { FloorPlan } from './plan/FloorPlan';
import { SiteMap } from './site/SiteMap';

const SKELETON_HEIGHTS = [340, 64, 64];

/** The map of an open-air site, or the floor plan of a museum. */
export function MapScreen() {
  const slug = useSiteSlug();
  const dockHeight = useDockHeight();
  return (
    <SiteContentGate slug={slug} skeletonHeights={SKELETON_HEIGHTS} bottomInset={dockHeight}>
      {({ site, details }) => <MapOrPlan site={site} details={details} />}
    </SiteContentGate>
  );
}

function MapOrPlan({ site, details }) {
  const highlights = useHighlights(site.slug, details);
  const [clusterPoints, setClusterPoints] = useState(null);

  const openPoints = useCallback((points) => {
    setClusterPoints(points.length > 1 ? points : null);
    // Unlike push, navigate opens one screen for a double tap.
    if (points.length === 1) router.navigate(getPointHref(points[0].siteId, points[0].code));
  }, []);

  const Layout = site.type === 'museum' ? FloorPlan : SiteMap;
  return (
    <>
      <Layout site={site} details={details} highlights={highlights} onOpenPoints={openPoints} />
      {clusterPoints && (
        <ClusterSheet
          points={clusterPoints}
          highlights={highlights}
          onOpenPoints={openPoints}
          onClose={() => setClusterPoints(null)}
        />
      )}
    </>
  );
}
