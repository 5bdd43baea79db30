import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { layout, radius, space, typeScale } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

interface BoxState {
  invalid?: boolean;
  focused?: boolean;
  disabled?: boolean;
}

/** The bordered box of anything that takes a value. */
export function useBoxStyle({ invalid, focused, disabled }: BoxState) {
  const { colors, tones } = useTheme();
  const borderColor = invalid ? tones.danger.color : focused ? colors.primary : colors.inputBorder;
  return [
    styles.box,
    { borderColor, backgroundColor: colors.input },
    focused && { boxShadow: `0 0 0 1px ${borderColor}` },
    disabled && { borderColor: colors.track, backgroundColor: colors.surface },
  ];
}

interface Props extends TextInputProps, Omit<BoxState, 'focused'> {
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function InputBox({ invalid, disabled, before, after, style, onBlur, ...props }: Props) {
  const { colors, fonts, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={useBoxStyle({ invalid, focused, disabled })}>
      {before}
      <TextInput
        {...props}
        aria-invalid={invalid}
        readOnly={disabled}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, fonts.regular, { color: colors.text }, style]}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: layout.control,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    // Safari zooms in on a field set smaller than 16.
    fontSize: typeScale.subheading.fontSize,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
