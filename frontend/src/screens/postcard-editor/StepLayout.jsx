import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../common/useAnnouncement';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormLayout } from '../../features/postcards/components/FormLayout';
import { colors, radii, spacing } from '../../theme';

export const STEP_NAMES = ['image', 'template', 'caption', 'preview'];

export function StepLayout({ stepIndex, ...formProps }) {
  const { t } = useTranslation();
  const title = t(`postcard_editor.title_${STEP_NAMES[stepIndex]}`);
  useAnnouncement(title);

  const header = (
    <>
      <ScreenHeader
        title={title}
        subtitle={t('postcard_editor.step', { index: stepIndex + 1, total: STEP_NAMES.length })}
      />
      <View style={styles.segments}>
        {STEP_NAMES.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
    </>
  );
  return <FormLayout header={header} {...formProps} />;
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.borderStrong },
  reached: { backgroundColor: colors.accentText },
});
