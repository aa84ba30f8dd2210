export function findSite(catalogueState, slug) {
  return catalogueState.sites.find((site) => site.slug === slug);
}
