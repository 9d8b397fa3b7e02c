import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, spacing} from '../theme/tokens';
import {createStylesHook} from '../theme/useTheme';
import {Text} from './Text';

const TOAST_DURATION_MS = 3000;

const ToastContext = createContext(null);

/** Shows short messages at the top, where they cover neither the main action nor the keyboard. */
export function ToastProvider({children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState(null);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
      const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message ? (
        <View role="status" style={[styles.toast, {top: insets.top + spacing.small}]}>
          <Text variant="label" color="background" isCentered>
            {message}
          </Text>
        </View>
      ) : null}
    </ToastContext>
  );
}

/** Returns `showToast(message)`. */
export function useToast() {
  return useContext(ToastContext);
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    padding: spacing.gap,
    borderRadius: radius.field,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
