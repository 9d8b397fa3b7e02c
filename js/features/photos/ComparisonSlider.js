import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/layout';
import {Tag} from '../../components/Tag';
import {radius, sizes, spacing} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';
import {clampNumber} from './zoom';

const ACCESSIBILITY_STEPS = {increment: 10, decrement: -10};
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({name}));

/** Shows `left` over `right`, up to a divider that follows a touch anywhere on them. Each is `{uri, label}`. */
export function ComparisonSlider({left, right}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [percent, setPercent] = useState(50);
  const frameLeftRef = useRef(0);
  const dividerX = (width * percent) / 100;

  function moveDivider({nativeEvent}) {
    setPercent(clampNumber(((nativeEvent.pageX - frameLeftRef.current) / width) * 100, 0, 100));
  }

  // On Android, `locationX` is relative to whichever view is under the finger, so only the first touch uses it.
  function startDrag(event) {
    frameLeftRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    moveDivider(event);
  }

  function stepDivider({nativeEvent}) {
    setPercent(clampNumber(percent + ACCESSIBILITY_STEPS[nativeEvent.actionName], 0, 100));
  }

  return (
    <View style={styles.frame} onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image source={{uri: right.uri}} resizeMode="contain" style={[styles.image, {width}]} />
        <View style={[styles.leftLayer, {width: dividerX}]}>
          <Image source={{uri: left.uri}} resizeMode="contain" style={[styles.image, {width}]} />
        </View>
        <Row style={styles.tags}>
          <Tag label={left.label} />
          <Tag label={right.label} />
        </Row>
        <View style={[styles.divider, {left: dividerX - 1}]}>
          <View style={styles.handle}>
            <Icon name="unfold-more-vertical" size={26} color="background" />
          </View>
        </View>
      </View>
      <View
        accessible
        // The role `slider` does not give VoiceOver its adjustment gestures.
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        aria-label={t('photos.slider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        aria-valuetext={t('photos.sliderValue', {percent: Math.round(percent)})}
        onAccessibilityAction={stepDivider}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={moveDivider}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {flex: 1, overflow: 'hidden'},
  image: {height: '100%'},
  leftLayer: {position: 'absolute', height: '100%', overflow: 'hidden', backgroundColor: colors.background},
  tags: {
    position: 'absolute',
    top: spacing.gap,
    left: spacing.large,
    right: spacing.large,
    justifyContent: 'space-between',
  },
  divider: {
    position: 'absolute',
    width: 2,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
