export function sumFileSizes(files) {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

/** Fetches the manifest of each language and merges them into { site, files }, each path once, in manifest order. */
export async function fetchPackage({ contentClient, slug, languages, minContentVersion, signal }) {
  const manifests = await Promise.all(
    languages.map((language) => contentClient.fetchManifest(slug, language, { signal })),
  );

  const versions = manifests.map((manifest) => manifest.site.contentVersion);
  if (versions.some((version) => version !== versions[0] || version < minContentVersion)) {
    throw new Error(
      `Manifests of site "${slug}" have contentVersion ${versions.join(', ')}; expected one value of at least ${minContentVersion}`,
    );
  }

  const filesByPath = new Map(manifests.flatMap((manifest) => manifest.files).map((file) => [file.path, file]));
  return { site: manifests[0].site, files: [...filesByPath.values()] };
}
