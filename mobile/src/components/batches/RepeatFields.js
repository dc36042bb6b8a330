import { addDays, getIsoWeekday, WEEKDAY_LABELS } from '@frontbench/rules/dates';
import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { layout } from '../../styles/layout';
import Chip from '../Chip';
import DateTimeField from '../forms/DateTimeField';
import FieldFrame from '../forms/FieldFrame';
import SwitchRow from '../forms/SwitchRow';

const DEFAULT_SERIES_DAYS = 12 * 7 - 1;

/** Follows `startWeekday` until the user chooses days. */
function WeekdaysField({ form, startWeekday }) {
  const { field, fieldState } = useController({ control: form.control, name: 'repeat.weekdays' });
  const { value: weekdays = [], onChange } = field;
  const [hasChosenDays, setHasChosenDays] = useState(false);

  useEffect(() => {
    if (!hasChosenDays) onChange([startWeekday]);
  }, [hasChosenDays, startWeekday, onChange]);

  function toggleWeekday(weekday) {
    setHasChosenDays(true);
    const otherWeekdays = weekdays.filter((other) => other !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday]);
  }

  return (
    <FieldFrame label="On these days" errorMessage={fieldState.error?.message}>
      <View style={layout.wrappingRow}>
        {WEEKDAY_LABELS.map((label, index) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={weekdays.includes(index + 1)}
            onPress={() => toggleWeekday(index + 1)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export default function RepeatFields({ form }) {
  const { toLocalDate } = useDateFormat();
  const isRepeating = Boolean(useWatch({ control: form.control, name: 'repeat' }));
  const firstDate = toLocalDate(useWatch({ control: form.control, name: 'startAt' }));

  function setIsRepeating(shouldRepeat) {
    const repeat = {
      weekdays: [getIsoWeekday(firstDate)],
      untilDate: addDays(firstDate, DEFAULT_SERIES_DAYS),
    };
    form.setValue('repeat', shouldRepeat ? repeat : null, { shouldDirty: true });
  }

  return (
    <>
      <SwitchRow label="Repeat every week" value={isRepeating} onChange={setIsRepeating} />
      {isRepeating && (
        <>
          <WeekdaysField form={form} startWeekday={getIsoWeekday(firstDate)} />
          <DateTimeField form={form} name="repeat.untilDate" label="Until" mode="date" />
        </>
      )}
    </>
  );
}
