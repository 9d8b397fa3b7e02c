import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, View} from 'react-native';
import {createScanFilter} from '../domain/createScanFilter';
import {useServices} from '../services/ServicesContext';
import {darkColors} from '../theme/colors';
import {radius, spacing} from '../theme/tokens';
import {createStylesHook} from '../theme/useTheme';
import {Button} from './Button';
import {IconButton} from './IconButton';
import {Column} from './layout';
import {Notice} from './Notice';
import {EmptyState, LoadingState} from './states';
import {Text} from './Text';

const PRODUCT_CODE_FORMATS = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'itf', 'code-128', 'data-matrix', 'qr-code'];
export const QR_CODE_FORMATS = ['qr-code'];

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

/** Asks for the camera once, and checks it again when the user returns, possibly from the system settings. */
function useCameraAccess() {
  const {scanner} = useServices();
  const [access, setAccess] = useState({status: 'pending'});
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    const storeAccess = (promise) => promise.then(setAccess, () => setAccess({status: 'unavailable'}));
    storeAccess(scanner.requestAccess());
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsInBackground(appState === 'background');
      if (appState === 'active') {
        storeAccess(scanner.getAccess());
      }
    });
    return () => subscription.remove();
  }, [scanner]);

  return {...access, isInBackground};
}

function ActiveCamera({formats, hasTorch, isPaused, onScan}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {CameraView} = useServices().scanner;
  const [selectNewCode] = useState(createScanFilter);
  const [torchMode, setTorchMode] = useState(undefined);
  const [hasFailed, setHasFailed] = useState(false);
  const isTorchOn = torchMode === 'on';

  function handleCodes(codes) {
    setHasFailed(false);
    const code = selectNewCode(codes, {now: Date.now(), isPaused});
    if (code) {
      onScan(code);
    }
  }

  return (
    <>
      <CameraView formats={formats} torchMode={torchMode} onCodes={handleCodes} onError={() => setHasFailed(true)} />
      <View role="img" aria-label={t('scanner.viewfinder')} style={styles.frame}>
        {CORNERS.map((corner) => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
      </View>
      {hasTorch ? (
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
            isOutlined
            onPress={() => setTorchMode(isTorchOn ? 'off' : 'on')}
          />
        </View>
      ) : null}
      <View style={styles.failure}>
        <Notice tone="error" message={hasFailed && t('scanner.failure')} />
      </View>
    </>
  );
}

/**
 * The content of a scrollable Screen that reads codes. `onScan` receives `{format, value}` once for each code, and
 * nothing while `isPaused`. `formats` is a constant such as QR_CODE_FORMATS. The children are the manual alternative,
 * which shows in every state.
 */
export function ScannerView({formats = PRODUCT_CODE_FORMATS, hint, isPaused = false, onScan, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {systemSettings} = useServices();
  const {status, hasTorch, isInBackground} = useCameraAccess();
  const isActive = useIsFocused() && !isInBackground;

  if (status === 'denied' || status === 'unavailable') {
    return (
      <EmptyState icon="camera-off-outline" title={t(`scanner.${status}Title`)} message={t(`scanner.${status}Message`)}>
        {status === 'denied' ? <Button label={t('common.openSettings')} onPress={systemSettings.openSettings} /> : null}
        {children}
      </EmptyState>
    );
  }
  return (
    <>
      {status === 'pending' ? (
        <LoadingState />
      ) : (
        <View style={styles.viewfinder}>
          {isActive ? <ActiveCamera formats={formats} hasTorch={hasTorch} isPaused={isPaused} onScan={onScan} /> : null}
        </View>
      )}
      <Text color="secondaryText" isCentered>
        {hint}
      </Text>
      <Column gap="small">{children}</Column>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    overflow: 'hidden',
    backgroundColor: darkColors.surface,
  },
  frame: {width: '60%', maxWidth: 260, aspectRatio: 1, pointerEvents: 'none'},
  corner: {position: 'absolute', width: 40, height: 40, borderColor: darkColors.primary},
  topLeft: {top: 0, left: 0, borderTopWidth: 4, borderLeftWidth: 4, borderTopLeftRadius: radius.card},
  topRight: {top: 0, right: 0, borderTopWidth: 4, borderRightWidth: 4, borderTopRightRadius: radius.card},
  bottomLeft: {bottom: 0, left: 0, borderBottomWidth: 4, borderLeftWidth: 4, borderBottomLeftRadius: radius.card},
  bottomRight: {bottom: 0, right: 0, borderBottomWidth: 4, borderRightWidth: 4, borderBottomRightRadius: radius.card},
  torch: {position: 'absolute', top: spacing.small, right: spacing.small},
  failure: {position: 'absolute', left: spacing.gap, right: spacing.gap, bottom: spacing.gap},
}));
