import { usePrompt } from '../hooks/usePrompt.js';
import { useServices } from '../hooks/useServices.js';
import { useToday, useWording } from '../hooks/useWording.js';
import { PickerField } from './PickerField.js';

/** With a `placeholder` the day is optional, and can be cleared. */
export function DayField({ label, value, placeholder, error, onChange }) {
  const wording = useWording();
  const today = useToday();
  const prompt = usePrompt();
  const { DayPicker } = useServices();

  async function pick() {
    const day = await prompt(DayPicker, { title: label, day: value ?? today });
    if (day) onChange(day);
  }

  return (
    <PickerField
      {...{ label, placeholder, error }}
      icon="calendar-outline"
      text={value && wording.day(value)}
      onPress={pick}
      onClear={placeholder ? () => onChange(null) : null}
    />
  );
}
