import {NavigationContext} from '@react-navigation/native';
import {createContext, useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme/tokens';
import {createStylesHook} from '../theme/useTheme';
import {IconButton} from './IconButton';
import {Fill, Row} from './layout';
import {Text} from './Text';

const OpenSheetCountContext = createContext(() => {});

/** Renders the sheets of its children. While one is open, it hides the children from Android's screen reader. */
export function SheetHost({children}) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenCount}>
      <Portal.Host>
        <Fill collapsable={false} importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}>
          {children}
        </Fill>
      </Portal.Host>
    </OpenSheetCountContext>
  );
}

/**
 * A bottom sheet, open while it is mounted. Its content renders in a portal: it has the session and the theme, but not
 * the screen's navigation or Formik context. Keep the state of a text input inside the content.
 */
export function Sheet({title, footer, onDismiss, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const setOpenCount = useContext(OpenSheetCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);
  useEffect(() => navigation?.addListener('blur', () => onDismiss()), [navigation, onDismiss]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        accessibilityViewIsModal
        onAccessibilityEscape={() => onDismiss()}
        style={[styles.overlay, {paddingTop: insets.top + spacing.large}]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => onDismiss()} />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, {paddingBottom: insets.bottom + spacing.gap}]}
        >
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant="headerTitle" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} color="secondaryText" onPress={onDismiss} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: spacing.large,
    borderTopRightRadius: spacing.large,
    backgroundColor: colors.surface,
  },
  header: {paddingTop: spacing.gap, paddingLeft: spacing.screen, paddingRight: spacing.small},
  title: {flex: 1, paddingVertical: spacing.small},
  content: {paddingHorizontal: spacing.screen, paddingVertical: spacing.small, gap: spacing.gap},
  footer: {paddingHorizontal: spacing.screen, paddingTop: spacing.gap, gap: spacing.small},
}));
