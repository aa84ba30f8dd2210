export { colors } from './colors';
export { layout, radii, shadows, spacing } from './spacing';
export { fontFiles, fonts, typography } from './typography';
