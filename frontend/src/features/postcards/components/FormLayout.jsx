import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../theme';

/** A header, scrolling content, and buttons that stay above the keyboard. actions holds the props of each Button. */
export function FormLayout({ header, errorMessage, actions, hasTextField, children }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const heightRef = useRef(0);

  // The keyboard shrinks the content, whose text field comes last.
  function handleLayout({ nativeEvent: { layout } }) {
    if (hasTextField && layout.height < heightRef.current) scrollViewRef.current.scrollToEnd();
    heightRef.current = layout.height;
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.fill}>
      {header}
      <ScrollView
        ref={scrollViewRef}
        onLayout={handleLayout}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        {errorMessage && <Notice isError message={errorMessage} />}
        <View style={styles.buttons}>
          {actions.map((action) => (
            <Button key={action.label} maxFontScale={1.3} style={styles.button} {...action} />
          ))}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingVertical: spacing.xl, gap: spacing.xl },
  footer: { paddingHorizontal: spacing.page, paddingTop: spacing.sm, gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: spacing.md },
});
