import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../theme';

/** A switch when isOn is given, and otherwise a button. */
export function SettingsRow({ icon, label, hint, isOn, isLast, onPress }) {
  const isSwitch = isOn !== undefined;
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.row, !isLast && styles.divider]}
    >
      <IconTile icon={icon} />
      <View style={styles.labels}>
        <Text variant="bodyBold" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
        {hint && (
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
            {hint}
          </Text>
        )}
      </View>
      {isSwitch ? <SwitchIndicator isOn={isOn} /> : <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  labels: { flex: 1 },
});
