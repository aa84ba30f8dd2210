import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon }) {
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={20} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.md,
    backgroundColor: colors.accentContainer,
  },
});
