import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {FACE_VIEWS} from '../../domain/regions';
import {radius, sizes} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';

/** A segmented control that selects one of FACE_VIEWS. */
export function ViewSwitch({value, onChange}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('faceMap.view')} style={styles.track}>
      {FACE_VIEWS.map((view) => (
        <Touchable
          key={view}
          role="radio"
          aria-checked={view === value}
          onPress={() => onChange(view)}
          style={styles.touchArea}
        >
          <View style={[styles.segment, view === value && styles.selectedSegment]}>
            <Text
              variant="label"
              color={view === value ? 'primary' : 'secondaryText'}
              isCentered
              maxFontSizeMultiplier={1.2}
            >
              {t(`face.views.${view}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.surfaceMuted},
  touchArea: {flexGrow: 1, flexShrink: 1, minWidth: '25%', minHeight: sizes.touchTarget, padding: 3},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: {
    backgroundColor: colors.surface,
    borderColor: colors.accent,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
