import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { colors, radii, shadows } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TAB_BAR_HEIGHT = 66;
// iOS has no trait for the tab role, so VoiceOver would announce none.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const PADDING = 5;
const CENTER_INDEX = 2;
const SPRING_CONFIG = { duration: 300, dampingRatio: 0.8 };

/** The floating bar of five items: [{ icon, label, isSelected, onPress }]. The centre one is the main action. */
export function TabBar({ items }) {
  const [itemWidth, setItemWidth] = useState(0);
  const selectedIndex = items.findIndex((item) => item.isSelected);

  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.width > 0) setItemWidth((nativeEvent.layout.width - 2 * PADDING) / items.length);
  }

  return (
    <View testID="tab-bar" role="tablist" onLayout={handleLayout} style={styles.bar}>
      {itemWidth > 0 && <SelectionIndicator index={selectedIndex} width={itemWidth} />}
      {items.map(({ icon, label, isSelected = false, onPress }, index) => (
        <Touchable
          key={icon}
          role={TAB_ROLE}
          aria-label={label}
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.item}
        >
          {index === CENTER_INDEX ? (
            <CenterItem icon={icon} isSelected={isSelected} />
          ) : (
            <LabelledItem icon={icon} label={label} isSelected={isSelected} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

function SelectionIndicator({ index, width }) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(index * width, SPRING_CONFIG) }],
  }));
  return <Animated.View style={[styles.indicator, { width, opacity: index === CENTER_INDEX ? 0 : 1 }, slideStyle]} />;
}

function CenterItem({ icon, isSelected }) {
  return (
    <View style={[styles.center, isSelected && styles.centerSelected]}>
      <Icon name={icon} size={26} color={isSelected ? 'accent' : 'text'} />
    </View>
  );
}

function LabelledItem({ icon, label, isSelected }) {
  const color = isSelected ? 'text' : 'textMuted';
  return (
    <>
      <Icon name={icon} color={color} />
      <Text variant="tabLabel" color={color} numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: TAB_BAR_HEIGHT,
    padding: PADDING,
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  indicator: {
    position: 'absolute',
    top: PADDING,
    bottom: PADDING,
    left: PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.accentContainer,
  },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  label: { maxWidth: '115%' },
  center: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  centerSelected: { backgroundColor: colors.primary },
});
