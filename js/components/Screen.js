import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme/tokens';
import {createStylesHook} from '../theme/useTheme';
import {Fill} from './layout';
import {ScreenHeader} from './ScreenHeader';
import {ScrollContent} from './ScrollContent';
import {ToastOutlet} from './Toast';

/**
 * The frame of every screen: safe areas, a header when there is a `title`, scrolling content, the toast, and a `footer`
 * that stays above the keyboard. A screen whose content is a list passes `isScrollable={false}`. The toast
 * floats above a `floatingButton`, so that the button does not move under the user's finger.
 */
export function Screen({
  title,
  variant = 'stack',
  actions,
  footer,
  floatingButton,
  isScrollable = true,
  refreshControl,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInNavigator = Boolean(useContext(NavigationContext));
  // The tab bar covers the bottom inset.
  const paddingBottom = variant === 'tab' ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-paddingBottom} style={styles.screen}>
      <Fill style={{paddingTop: insets.top, paddingBottom, paddingLeft: insets.left, paddingRight: insets.right}}>
        {title ? <ScreenHeader title={title} variant={variant} actions={actions} /> : null}
        <Fill>
          {isScrollable ? (
            <ScrollContent refreshControl={refreshControl}>{children}</ScrollContent>
          ) : (
            <Fill>{children}</Fill>
          )}
          <View style={floatingButton ? styles.floatingLayer : null}>
            {isInNavigator ? <ToastOutlet style={footer ? styles.toastAboveFooter : null} /> : null}
            {floatingButton}
          </View>
        </Fill>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Fill>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  floatingLayer: {position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none'},
  toastAboveFooter: {marginBottom: 0},
  footer: {paddingHorizontal: spacing.screen, paddingVertical: spacing.gap, gap: spacing.small},
}));
