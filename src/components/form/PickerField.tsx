import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

const CHEVRON_WIDTH = 48;

export interface PickerOption<Value> {
  /** Null marks the placeholder. A native picker always has a selection, so "none" is an option. */
  value: Value;
  /** Must be unique among the options. */
  label: string;
}

interface WheelButtonProps extends PropsWithChildren {
  label: string;
  valueText: string | undefined;
  color: string;
}

/** Shows the value, and opens `children` in a sheet, because iOS's picker is a 216-point wheel. */
function WheelButton({ label, valueText, color, children }: WheelButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  return (
    <>
      <Touchable label={label} aria-valuetext={valueText} onPress={openSheet} style={styles.button}>
        <AppText color={color} style={styles.text}>
          {valueText}
        </AppText>
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        title={label}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        {children}
      </Sheet>
    </>
  );
}

interface PickerFieldProps<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  errorMessage?: string;
}

export function PickerField<Value>({
  label,
  options,
  value,
  onChange,
  errorMessage,
}: PickerFieldProps<Value>): ReactElement {
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find(option => option.value === value)?.label;
  const color = value === null ? colors.secondaryText : colors.text;

  const picker = (
    <Picker
      mode="dropdown"
      // The native pickers forward this prop, and not aria-label.
      accessibilityLabel={label}
      selectedValue={selectedLabel}
      onValueChange={(_label, index) => {
        const option = options[index];
        if (option !== undefined) {
          onChange(option.value);
        }
      }}
      style={!isWheel && [styles.dropdown, styles.text, { color }]}
    >
      {options.map(option => (
        <Picker.Item key={option.label} label={option.label} value={option.label} />
      ))}
    </Picker>
  );

  return (
    <FormField label={label} errorMessage={errorMessage}>
      {isWheel ? (
        <WheelButton label={label} valueText={selectedLabel} color={color}>
          {picker}
        </WheelButton>
      ) : (
        picker
      )}
      <View style={styles.chevron}>
        <Icon name="chevron-down" size={24} />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingLeft: 14,
    paddingRight: CHEVRON_WIDTH,
  },
  // Android's item layout supplies the padding.
  dropdown: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    borderWidth: 0,
    borderRadius: radii.input,
    backgroundColor: 'transparent',
  },
  text: { fontSize: 16 },
  // Opaque, to cover the dropdown's own arrow.
  chevron: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: CHEVRON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
