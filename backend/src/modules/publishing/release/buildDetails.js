export const getFileKey = (asset) => asset?.conversion.files.main.path;

function mapValues(valuesByLanguage, mapValue) {
  return Object.fromEntries(Object.entries(valuesByLanguage).map(([language, value]) => [language, mapValue(value)]));
}

function buildPoint(point, siteId) {
  return {
    id: point.id,
    siteId,
    code: point.code,
    titles: point.titles,
    texts: point.texts,
    audioKeys: mapValues(point.audio, getFileKey),
    audioDurationsSeconds: mapValues(point.audio, (asset) => asset.conversion.durationSeconds),
    imageKeys: [...new Set(point.images.map(getFileKey))],
    videoKey: getFileKey(point.video),
    subtitleKeys: mapValues(point.subtitles, getFileKey),
    signVideoKey: getFileKey(point.signVideo),
    era: point.era,
    ...point.position,
    ...point.planPosition,
  };
}

function buildImages(site) {
  const images = {};
  for (const asset of [site.cover, ...site.points.flatMap((point) => point.images)]) {
    const { files, placeholder } = asset.conversion;
    // Two identical files share one key, and either of them may be the one that images.csv describes.
    images[files.main.path] = {
      thumbnailKey: files.thumbnail.path,
      placeholder,
      altTexts: {},
      ...images[files.main.path],
      ...site.imageDescriptionsByPath.get(asset.file.absolutePath),
    };
  }
  return images;
}

/** Builds the JSON at a site's detailsKey. JSON.stringify omits the fields that are undefined. */
export function buildDetails(site) {
  return {
    floors: site.floors.map(({ id, label, plan, order }) => ({
      id,
      siteId: site.slug,
      label,
      planKey: getFileKey(plan),
      order,
    })),
    points: site.points.map((point) => buildPoint(point, site.slug)),
    tours: site.tours,
    images: buildImages(site),
  };
}
