export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24 };

export const radii = { thumbnail: 14, card: 20, imageCard: 24, sheet: 32, full: 999 };

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(44, 32, 16, 0.07)' },
  marker: { boxShadow: '0 1px 4px rgba(44, 32, 16, 0.35)' },
  floating: { boxShadow: '0 6px 20px rgba(44, 32, 16, 0.2)' },
};

const MAX_CONTENT_WIDTH = 640;

export const layout = {
  touchTarget: 48,
  maxContentWidth: MAX_CONTENT_WIDTH,
  sidePanelWidth: 320,
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
};
