import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { FreeLineSheet } from './FreeLineSheet.js';
import { LineRow } from './LineRow.js';

// A very long invoice shows its latest lines, so that the totals stay within reach and the screen stays quick.
const LINES_AT_A_TIME = 30;

export function LinesCard({ form, lines, onPick }) {
  const { t } = useWording();
  const prompt = usePrompt();
  const all = form.typed.lines;
  const [firstShown, setFirstShown] = useState(() => {
    const firstFaulty = form.values.lines.findIndex((line) => line.unread);
    return Math.max(0, Math.min(all.length - LINES_AT_A_TIME, firstFaulty < 0 ? Infinity : firstFaulty));
  });

  return (
    <Card title={t('invoice.lines')}>
      {firstShown > 0 && (
        <Button
          kind="link"
          label={t('invoice.earlierLines', { count: firstShown })}
          onPress={() => setFirstShown(Math.max(0, firstShown - 3 * LINES_AT_A_TIME))}
        />
      )}
      {all.slice(firstShown).map((line) => (
        <LineRow key={line.id} line={line} lines={lines} inputs={form.inputs} />
      ))}
      <FieldFrame error={form.errorOf('lines')}>
        <View style={layout.columns}>
          {onPick && <Button grow kind="tinted" icon="add" label={t('invoice.addItems')} onPress={onPick} />}
          <Button
            grow
            kind="quiet"
            label={t('invoice.freeLine')}
            onPress={() => prompt(FreeLineSheet, { onAdd: lines.add })}
          />
        </View>
      </FieldFrame>
    </Card>
  );
}
