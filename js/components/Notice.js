import {StyleSheet} from 'react-native';
import {radius, spacing} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';
import {TONES} from './tones';

// A notice in a footer does not scroll, so a larger one could push the footer's button off a small screen.
const MAX_NOTICE_FONT_SCALE = 1.5;

/** A tinted message. `tone` is a key of TONES. It renders nothing without `message`. */
export function Notice({message, tone = 'neutral', icon = TONES[tone].icon}) {
  const {colors} = useTheme();
  const {color, background} = TONES[tone];
  if (!message) {
    return null;
  }
  return (
    <Row
      gap="small"
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: colors[background]}]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** A quiet explanation with an icon. */
export function Footnote({message, icon = 'information-outline'}) {
  return (
    <Row gap="small" style={styles.footnote}>
      <Icon name={icon} size={18} color="secondaryText" />
      <Text variant="caption" color="secondaryText" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: spacing.gap, paddingVertical: 10, borderRadius: radius.field},
  footnote: {alignItems: 'flex-start'},
  message: {flex: 1},
});
