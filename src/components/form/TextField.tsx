import { type ReactElement, type ReactNode, useContext } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, useWindowDimensions, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { createStyleHook, usePalette } from '../../theme/palette';
import { radius, spacing, TOUCH_TARGET_SIZE, typography } from '../../theme/tokens';
import { FieldFrame, type FieldProps, FieldScrollerContext } from './FieldFrame';

type KeyboardProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'keyboardType'
  | 'multiline'
  | 'placeholder'
>;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values, string>, KeyboardProps {
  /** Shows a counter near the limit and an error above it. Text is never cut off. */
  maxLength?: number;
  /** Makes the return key "next". Usually `() => form.setFocus(name)`. */
  onNext?: () => void;
  /** Rewrites the text as it is entered. */
  transformText?: (text: string) => string;
  onTextChange?: (text: string) => void;
  /** An icon or a `RoundButton` inside the end of the box. */
  accessory?: ReactNode;
  /** Content below the box, such as suggestions. */
  children?: ReactNode;
}

const COUNTER_THRESHOLD = 0.8;
const BOX_HEIGHT = 48;
const MAX_FONT_SCALE = 2;

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const {
    control,
    name,
    label,
    hint,
    isOptional,
    maxLength = Infinity,
    onNext,
    transformText,
    onTextChange,
    accessory,
    children,
    ...keyboardProps
  } = props;
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const scroller = useContext(FieldScrollerContext);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const {
    field: { ref: setInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  const { length } = (value as string).trim();
  const error =
    length > maxLength ? t('common.validation.tooLong', { maxLength }) : fieldState.error?.message;
  const counter =
    length >= maxLength * COUNTER_THRESHOLD ? t('common.field.counter', { length, maxLength }) : undefined;
  const height = BOX_HEIGHT + typography.body.lineHeight * Math.max(0, fontScale - 1);

  function changeText(enteredText: string): void {
    const text = transformText?.(enteredText) ?? enteredText;
    onChange(text);
    onTextChange?.(text);
  }

  return (
    <FieldFrame name={name} label={label} hint={hint} isOptional={isOptional} error={error} counter={counter}>
      <View>
        <TextInput
          ref={setInput}
          mode="outlined"
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          error={error !== undefined}
          onChangeText={changeText}
          onFocus={() => scroller?.setFocusedField(name)}
          onBlur={() => {
            scroller?.setFocusedField(null);
            onBlur();
          }}
          enterKeyHint={keyboardProps.multiline ? undefined : onNext ? 'next' : 'done'}
          submitBehavior={onNext && 'submit'}
          onSubmitEditing={onNext}
          placeholderTextColor={palette.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          outlineStyle={styles.outline}
          style={[styles.input, !keyboardProps.multiline && { height }]}
          contentStyle={[
            keyboardProps.multiline && styles.multiline,
            { paddingLeft: spacing.md, paddingRight: accessory ? TOUCH_TARGET_SIZE : spacing.md },
          ]}
          {...keyboardProps}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {children}
    </FieldFrame>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: { fontSize: typography.body.fontSize, backgroundColor: palette.surface },
  outline: { borderRadius: radius.input },
  multiline: {
    minHeight: 96,
    maxHeight: 168,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: 21,
  },
  accessory: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
}));
