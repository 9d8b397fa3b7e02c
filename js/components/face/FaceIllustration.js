import {View} from 'react-native';
import {radius} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';
import {FaceDiagram} from './FaceDiagram';

/** The face in a tinted circle, for welcome and empty states. */
export function FaceIllustration({size = 220, levels}) {
  return (
    <View style={[useStyles().circle, {width: size, height: size}]}>
      <FaceDiagram height={size * 1.06} levels={levels} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    alignItems: 'center',
    paddingTop: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.shading[1],
  },
}));
