// The empty, loading and error states of a screen.
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, useWindowDimensions, View} from 'react-native';
import {radius, spacing} from '../theme/tokens';
import {createStylesHook, useTheme} from '../theme/useTheme';
import {Button} from './Button';
import {Icon} from './Icon';
import {Column} from './layout';
import {Text} from './Text';
import {useFormatter} from './useFormatter';

// Below this height, at a font scale of 1, the full-size layout pushes the actions under the tab bar.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 640;

/** Shows `illustration`, or `icon` in a circle. The children are the actions. */
export function EmptyState({icon, illustration, title, message, children}) {
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <View style={[styles.state, isCompact && styles.compactState]}>
      {illustration ?? (
        <View style={[styles.circle, isCompact && styles.compactCircle]}>
          <Icon name={icon} size={isCompact ? 32 : 44} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="headline" isCentered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      ) : null}
      <Column gap="small" style={styles.actions}>
        {children}
      </Column>
    </View>
  );
}

export function LoadingState({message}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={useStyles().state}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={message ?? t('common.loading')} />
      {message ? (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

/** Explains `error` in the user's language. The code `network` shows the offline state. */
export function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  const isOffline = error?.code === 'network';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.offline' : 'common.loadFailed')}
      message={isOffline ? t('common.needsConnection') : formatError(error)}
    >
      <Button label={t('common.retry')} icon="refresh" variant="outlined" onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = createStylesHook((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.large,
    gap: spacing.gap,
  },
  circle: {
    width: 96,
    height: 96,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  compactState: {paddingHorizontal: 0, paddingVertical: spacing.gap, gap: spacing.small},
  compactCircle: {width: 72, height: 72},
  title: {marginTop: spacing.small},
  actions: {alignSelf: 'stretch', marginTop: spacing.small},
}));
