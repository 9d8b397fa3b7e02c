import {View} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import face from '../../domain/face.json';
import {useTheme} from '../../theme/useTheme';

const [, , VIEW_BOX_WIDTH, VIEW_BOX_HEIGHT] = face.viewBox.split(' ').map(Number);
export const FACE_ASPECT_RATIO = VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT;
// In view box units. Later paths lie on top, so the narrow regions, which come last, get the space between regions.
const TOUCH_MARGIN_WIDTH = 26;
const NARROW_REGION_PATTERN = /^(temple|crows_feet|jaw|nasolabial|marionette|lips)/;

function listNarrowRegionsLast(regions) {
  const isNarrow = ([id]) => NARROW_REGION_PATTERN.test(id);
  return [...regions.filter((region) => !isNarrow(region)), ...regions.filter(isNarrow)];
}

/**
 * Draws one view of the face, `height` points high. `levels` maps region ids to shading levels from 0 to 3.
 * `isMinimal` omits the unshaded regions. Screen readers get only `label`, so offer the regions as a list too.
 */
export function FaceDiagram({
  view = 'front',
  height,
  levels = {},
  selectedRegionId,
  isMinimal = false,
  label,
  onRegionPress,
}) {
  const {colors} = useTheme();
  const {hair, skin, brows, lines, regions: pathsById} = face.views[view];
  const regions = Object.entries(pathsById).filter(([id]) => !isMinimal || levels[id]);
  // Keeps lines visible in a thumbnail.
  const strokeWidth = Math.max(1.4, (0.5 * VIEW_BOX_HEIGHT) / height);
  const outline = {stroke: colors.face.outline, strokeWidth, strokeLinejoin: 'round'};
  const accessibilityProps = label ? {accessible: true, role: 'img', 'aria-label': label} : {'aria-hidden': true};

  return (
    <View {...accessibilityProps}>
      <Svg width={height * FACE_ASPECT_RATIO} height={height} viewBox={face.viewBox}>
        <Path d={hair} fill={colors.face.hair} {...outline} />
        {skin.map((path) => (
          <Path key={path} d={path} fill={colors.face.skin} {...outline} />
        ))}
        {onRegionPress
          ? listNarrowRegionsLast(regions).map(([id, path]) => (
              <Path
                key={id}
                d={path}
                fill="none"
                stroke={colors.face.skin}
                strokeOpacity={0}
                strokeWidth={TOUCH_MARGIN_WIDTH}
                onPress={() => onRegionPress(id)}
              />
            ))
          : null}
        {regions.map(([id, path]) => (
          <Path
            key={id}
            testID={onRegionPress && `region-${id}`}
            d={path}
            fill={colors.shading[levels[id] ?? 0]}
            stroke={id === selectedRegionId ? colors.text : levels[id] ? 'none' : colors.face.regionOutline}
            strokeWidth={id === selectedRegionId ? 2 : 1}
            onPress={onRegionPress && (() => onRegionPress(id))}
          />
        ))}
        <Path d={brows} fill={colors.face.features} pointerEvents="none" />
        <Path
          d={lines}
          fill="none"
          stroke={colors.face.features}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          pointerEvents="none"
        />
      </Svg>
    </View>
  );
}

/** Returns the `levels` that mark `regionIds` with the strongest shade. */
export function markRegions(regionIds) {
  return Object.fromEntries(regionIds.map((id) => [id, 3]));
}
