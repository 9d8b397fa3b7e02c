import {useImperativeHandle, useRef, useState} from 'react';
import {Platform, Pressable, TextInput, View} from 'react-native';
import {fontFamilies, MAX_FONT_SCALE, radius, spacing, typography} from '../../theme/tokens';
import {createStylesHook, useTheme} from '../../theme/useTheme';
import {Column} from '../layout';
import {Text} from '../Text';

/**
 * An outlined input with its label inside. `error` replaces `hint`, and `focusHint` appears with the first focus.
 * `ref` receives the enclosing view, and `inputRef` the TextInput.
 */
export function TextField({
  label,
  error,
  hint,
  focusHint,
  trailing,
  isMono,
  multiline,
  onBlur,
  ref,
  inputRef,
  ...inputProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const textInputRef = useRef(null);
  useImperativeHandle(inputRef, () => textInputRef.current, []);
  const [isFocused, setIsFocused] = useState(false);
  // Hiding the hint on blur would move the control that the user is about to press.
  const [wasFocused, setWasFocused] = useState(false);
  const visibleHint = (wasFocused && focusHint) || hint;

  function handleFocus() {
    setIsFocused(true);
    setWasFocused(true);
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column ref={ref} collapsable={false} gap="tiny">
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => textInputRef.current.focus()}
          style={[styles.content, trailing && styles.contentBeforeTrailing]}
        >
          <Text aria-hidden variant="caption" color={error ? 'error' : 'secondaryText'}>
            {label}
          </Text>
          <TextInput
            ref={textInputRef}
            aria-label={label}
            multiline={multiline}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.secondaryText}
            selectionColor={Platform.select({ios: colors.primary})}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[styles.input, isMono && styles.mono, multiline && styles.multiline]}
            {...inputProps}
          />
        </Pressable>
        {trailing}
      </View>
      <FieldError message={error} />
      {visibleHint && !error ? (
        <Text variant="caption" color="secondaryText" style={styles.message}>
          {visibleHint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({message}) {
  const styles = useStyles();
  return message ? (
    <Text role="alert" aria-live="polite" variant="caption" color="error" style={styles.message}>
      {message}
    </Text>
  ) : null;
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}`},
  invalid: {borderColor: colors.error, boxShadow: 'none'},
  content: {flex: 1, paddingHorizontal: 14, paddingVertical: 7, outlineWidth: 0},
  contentBeforeTrailing: {paddingRight: spacing.tiny},
  // A line height makes iOS misplace the text of a single-line input.
  input: {
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    minHeight: typography.input.lineHeight,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  mono: {fontFamily: fontFamilies.mono},
  multiline: {minHeight: 72, textAlignVertical: 'top'},
  message: {paddingHorizontal: spacing.tiny},
}));
