import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { fromStockholmTime, toStockholmTime } from '../../apps/mobile/src/domain/stockholmTime';
import type { DateTimePickerProps } from '../../apps/mobile/src/platform/dateTimePicker';

const COLORS = {
  light: { text: '#111114', secondaryText: '#62626A', selectedText: '#FFFFFF' },
  dark: { text: '#FFFFFF', secondaryText: '#ABABB2', selectedText: '#04203F' },
};
const FONT_FAMILY = 'Inter-Regular';

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

interface CellProps {
  picker: DateTimePickerProps;
  text: string;
  label: string;
  columnCount: number;
  isSelected?: boolean;
  onPress: () => void;
}

function Cell({
  picker,
  text,
  label,
  columnCount,
  isSelected = false,
  onPress,
}: CellProps): ReactElement {
  const colors = COLORS[picker.colorScheme];

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.cell, { width: `${100 / columnCount}%` }]}
    >
      <View style={[styles.disc, isSelected && { backgroundColor: picker.accentColor }]}>
        <Text style={[styles.text, { color: isSelected ? colors.selectedText : colors.text }]}>
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

function Calendar(picker: DateTimePickerProps): ReactElement {
  const { day, clockTime } = toStockholmTime(picker.value);
  const [month, setMonth] = useState(dayjs.utc(day.isoDate).startOf('month'));
  const colors = COLORS[picker.colorScheme];
  const leadingDayCount = (month.day() + 6) % 7;

  const formatDate = (date: dayjs.Dayjs, options: Intl.DateTimeFormatOptions) =>
    date.toDate().toLocaleDateString(picker.locale, { ...options, timeZone: 'UTC' });

  return (
    <View style={styles.grid}>
      <Text style={[styles.text, styles.monthTitle, { color: colors.text }]}>
        {formatDate(month, { month: 'long', year: 'numeric' })}
      </Text>
      {[-1, 1].map((offset) => (
        <Cell
          key={offset}
          picker={picker}
          text={offset < 0 ? '‹' : '›'}
          label={formatDate(month.add(offset, 'month'), { month: 'long', year: 'numeric' })}
          columnCount={7}
          onPress={() => setMonth(month.add(offset, 'month'))}
        />
      ))}
      {createRange(7).map((index) => (
        <Text key={`weekday-${index}`} style={[styles.weekday, { color: colors.secondaryText }]}>
          {formatDate(month.add(index - leadingDayCount, 'day'), { weekday: 'short' })}
        </Text>
      ))}
      <View style={{ width: `${(100 / 7) * leadingDayCount}%` }} />
      {createRange(month.daysInMonth()).map((index) => {
        const isoDate = month.add(index, 'day').format('YYYY-MM-DD');

        return (
          <Cell
            key={isoDate}
            picker={picker}
            text={String(index + 1)}
            label={formatDate(month.add(index, 'day'), { day: 'numeric', month: 'long' })}
            columnCount={7}
            isSelected={isoDate === day.isoDate}
            onPress={() => picker.onChange(fromStockholmTime(isoDate, clockTime))}
          />
        );
      })}
    </View>
  );
}

function Clock(picker: DateTimePickerProps): ReactElement {
  const { day, clockTime } = toStockholmTime(picker.value);
  const [hour, minute] = clockTime.split(':');
  const padNumber = (value: number) => String(value).padStart(2, '0');

  const renderCell = (text: string, cellTime: string, columnCount: number) => (
    <Cell
      key={text}
      picker={picker}
      text={text}
      label={text}
      columnCount={columnCount}
      isSelected={cellTime === clockTime}
      onPress={() => picker.onChange(fromStockholmTime(day.isoDate, cellTime))}
    />
  );

  return (
    <View style={styles.grid}>
      {createRange(24)
        .map(padNumber)
        .map((text) => renderCell(text, `${text}:${minute}`, 6))}
      <View style={styles.divider} />
      {[0, 15, 30, 45].map(padNumber).map((text) => renderCell(`:${text}`, `${hour}:${text}`, 4))}
    </View>
  );
}

/** An inline calendar or clock in place of the operating system's picker. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return props.mode === 'date' ? <Calendar {...props} /> : <Clock {...props} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  monthTitle: { width: `${(100 / 7) * 5}%`, paddingLeft: 8, fontFamily: 'Inter-SemiBold' },
  weekday: { width: `${100 / 7}%`, textAlign: 'center', fontFamily: FONT_FAMILY, fontSize: 13 },
  cell: { height: 44, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 38, height: 38, borderRadius: 19, alignItems: 'center', justifyContent: 'center' },
  text: { fontFamily: FONT_FAMILY, fontSize: 16 },
  divider: { width: '100%', height: 1, marginVertical: 4, backgroundColor: '#88888840' },
});
