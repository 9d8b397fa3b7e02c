import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {spacing} from '../../theme/tokens';
import {followTouches, IDENTITY_TRANSFORM, measureTouches} from './zoom';

const BUTTON_TRANSFORM = {scale: 2.5, x: 0, y: 0};
const MIN_SWIPE_DISTANCE = 60;

/** Pinching zooms and dragging pans. A swipe without zoom calls `onSwipe` with 1 for the next photo, or -1. */
export function ZoomablePhoto({uri, label, onSwipe}) {
  const {t} = useTranslation();
  const [frame, setFrame] = useState({width: 0, height: 0});
  const [transform, setTransform] = useState(IDENTITY_TRANSFORM);
  const gestureRef = useRef(null);
  const isZoomed = transform.scale > 1;

  function readTouches({touches}) {
    const {centerX, centerY} = gestureRef.current;
    const points = Array.from(touches, ({pageX, pageY}) => ({x: pageX - centerX, y: pageY - centerY}));
    return {...measureTouches(points), count: points.length};
  }

  function startGesture({nativeEvent}) {
    const {pageX, pageY, locationX, locationY} = nativeEvent;
    gestureRef.current = {
      centerX: pageX - locationX + frame.width / 2,
      centerY: pageY - locationY + frame.height / 2,
      startX: pageX,
      isSwipe: !isZoomed,
    };
    gestureRef.current.touches = readTouches(nativeEvent);
  }

  function continueGesture({nativeEvent}) {
    const gesture = gestureRef.current;
    const previousTouches = gesture.touches;
    const touches = readTouches(nativeEvent);
    // The center of the touches jumps when a finger is added or lifted.
    if (touches.count === previousTouches.count) {
      setTransform((current) => followTouches(current, previousTouches, touches, frame));
    }
    gestureRef.current = {...gesture, touches, isSwipe: gesture.isSwipe && touches.count === 1};
  }

  function endGesture({nativeEvent}) {
    const {startX, isSwipe} = gestureRef.current;
    const distance = startX - nativeEvent.pageX;
    if (isSwipe && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
      onSwipe(Math.sign(distance));
    }
  }

  const transformStyle = {transform: [{translateX: transform.x}, {translateY: transform.y}, {scale: transform.scale}]};
  return (
    <View style={styles.frame} onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
      <Image source={{uri}} aria-hidden resizeMode="contain" style={[StyleSheet.absoluteFill, transformStyle]} />
      <View
        accessible
        role="img"
        aria-label={label}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startGesture}
        onResponderMove={continueGesture}
        onResponderRelease={endGesture}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.zoomButton}>
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          color="text"
          isOutlined
          onPress={() => setTransform(isZoomed ? IDENTITY_TRANSFORM : BUTTON_TRANSFORM)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  zoomButton: {position: 'absolute', right: spacing.gap, bottom: spacing.gap},
});
