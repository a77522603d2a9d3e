import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../dateTimePicker';

const TIME_ZONE_NAME = 'Europe/Stockholm';
const MONDAY_INDEX = 1;

/** The library's Android component reopens its dialog on every render, so this calls the API. */
function AndroidPickerDialog({ mode, value, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      firstDayOfWeek: MONDAY_INDEX,
      timeZoneName: TIME_ZONE_NAME,
      onValueChange: (_event, selectedValue) => {
        onClose();
        onChange(selectedValue);
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <AndroidPickerDialog {...props} />;
  }

  return (
    <DateTimePicker
      mode={props.mode}
      value={props.value}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      minuteInterval={5}
      locale={props.locale}
      timeZoneName={TIME_ZONE_NAME}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, selectedValue) => props.onChange(selectedValue)}
      style={styles.inlinePicker}
    />
  );
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
