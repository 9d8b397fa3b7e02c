import {View} from 'react-native';
import {radius} from '../theme/tokens';
import {createStylesHook} from '../theme/useTheme';
import {ListRow} from './ListRow';

/** A ListRow that acts as one switch, so the whole row takes the touch. `onChange` receives the requested value. */
export function SwitchRow({isOn, onChange, ...props}) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return <ListRow role="switch" aria-checked={isOn} trailing={indicator} onPress={() => onChange(!isOn)} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 48,
    height: 28,
    paddingHorizontal: 2,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: {alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary},
  thumb: {width: 16, height: 16, marginLeft: 2, borderRadius: radius.pill, backgroundColor: colors.secondaryText},
  thumbOn: {width: 20, height: 20, backgroundColor: colors.onPrimary},
}));
