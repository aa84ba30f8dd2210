import { resolveLanguage } from '@meandros/protocol';
import { Text } from '../../components/Text';
import { useLanguage } from '../../features/preferences/usePreference';
import { FallbackNotice } from './FallbackNotice';

export function PointText({ point }) {
  const language = useLanguage();
  const textLanguage = resolveLanguage(point.texts, language);
  return (
    <>
      <FallbackNotice messageKey="point.title_fallback" usedLanguage={resolveLanguage(point.titles, language)} />
      <FallbackNotice messageKey="point.text_fallback" usedLanguage={textLanguage} />
      {textLanguage && (
        <Text selectable variant="bodyLarge" accessibilityLanguage={textLanguage}>
          {point.texts[textLanguage]}
        </Text>
      )}
    </>
  );
}
