const APP_VARIANTS = ['development', 'production'];

const isHttpsUrl = (value) => URL.canParse(value) && new URL(value).protocol === 'https:';

/** Validates the build settings that .env.example lists. An empty variable counts as unset. */
function readEnvironment(env) {
  const variant = env.APP_VARIANT || 'development';
  if (!APP_VARIANTS.includes(variant))
    throw new Error(`APP_VARIANT must be ${APP_VARIANTS.join(' or ')}, received "${variant}"`);

  const isProduction = variant === 'production';
  const contentUrl = env.EXPO_PUBLIC_CONTENT_URL ?? '';
  if (isProduction && !isHttpsUrl(contentUrl))
    throw new Error(`EXPO_PUBLIC_CONTENT_URL must be an https:// URL in a production build, received "${contentUrl}"`);

  return {
    isProduction,
    googleMapsKeys: {
      android: env.GOOGLE_MAPS_ANDROID_API_KEY || undefined,
      ios: env.GOOGLE_MAPS_IOS_API_KEY || undefined,
    },
    easProjectId: env.EAS_PROJECT_ID || undefined,
  };
}

module.exports = { readEnvironment };
