import {useIsFocused} from '@react-navigation/native';
import {createContext, useCallback, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {radius, spacing} from '../theme/tokens';
import {createStylesHook} from '../theme/useTheme';
import {Text} from './Text';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 60;

const ToastContext = createContext(null);
const ShowToastContext = createContext(() => {});

/** Holds the current toast, so that it outlives the screen that showed it. */
export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  // A new object restarts the timeout, also when `message` repeats.
  const showToast = useCallback((message) => setToast(message ? {message} : null), []);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const durationMs = Math.max(toast.message.length * DURATION_PER_CHARACTER_MS, MIN_DURATION_MS);
      const timer = setTimeout(() => setToast(null), durationMs);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Renders the current toast while its screen is focused. Touches pass through it. */
export function ToastOutlet({style}) {
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const isFocused = useIsFocused();
  return toast && isFocused ? (
    <View role="status" style={[styles.toast, style]}>
      <Text variant="label" color="background" isCentered maxFontSizeMultiplier={1.4}>
        {toast.message}
      </Text>
    </View>
  ) : null;
}

/** Returns `showToast(message)`. */
export function useToast() {
  return useContext(ShowToastContext);
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    marginHorizontal: spacing.screen,
    marginVertical: spacing.small,
    padding: spacing.gap,
    borderRadius: radius.field,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
