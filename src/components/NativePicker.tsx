import {Picker} from '@react-native-picker/picker';
import {useState, type ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {createStyles, minTouchSize} from '../theme';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

interface PickerOption {
  value: string;
  label: string;
}

export interface NativePickerProps {
  label: string;
  options: PickerOption[];
  value: string;
  onChange(value: string): void;
  /** What shows while the picker is closed: a ChipFace, a FieldBox or a ListRow without `onPress`. */
  children: ReactNode;
}

/** The platform's list picker behind our own face: a wheel in a sheet on iOS, a dialog on Android. */
export function NativePicker(props: NativePickerProps) {
  return Platform.OS === 'ios' ? (
    <WheelPicker {...props} />
  ) : (
    <DialogPicker {...props} />
  );
}

const renderItems = (options: PickerOption[]) =>
  options.map(option => <Picker.Item key={option.value} {...option} />);

function WheelPicker({
  label,
  options,
  value,
  onChange,
  children,
}: NativePickerProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(value);
  const selectedLabel = options.find(option => option.value === value)?.label;

  function openSheet() {
    setDraftValue(value);
    setIsOpen(true);
  }

  function closeSheet() {
    setIsOpen(false);
    if (draftValue !== value) {
      onChange(draftValue);
    }
  }

  return (
    <>
      <Touchable
        role="combobox"
        aria-label={label}
        aria-expanded={isOpen}
        aria-valuetext={selectedLabel}
        onPress={openSheet}
        style={styles.target}>
        {children}
      </Touchable>
      <Sheet
        title={label}
        isOpen={isOpen}
        onClose={closeSheet}
        scrollable={false}>
        <Picker
          testID="picker-wheel"
          selectedValue={draftValue}
          onValueChange={setDraftValue}
          itemStyle={styles.wheelItem}>
          {renderItems(options)}
        </Picker>
      </Sheet>
    </>
  );
}

/** Android's picker draws its own closed state, so it lies invisibly over the face. */
function DialogPicker({
  label,
  options,
  value,
  onChange,
  children,
}: NativePickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View aria-hidden>{children}</View>
      <View style={styles.overlay}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={pickedValue => onChange(pickedValue)}
          style={styles.fill}>
          {renderItems(options)}
        </Picker>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  target: {minHeight: minTouchSize, flexShrink: 1, justifyContent: 'center'},
  wheelItem: {color: colors.text},
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    opacity: 0.001,
    overflow: 'hidden',
  },
  fill: {width: '100%', height: '100%'},
}));
