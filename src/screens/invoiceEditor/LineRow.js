import { readLineForm, smallUnitOf, withEntryUnit } from '@rateleaf/core/invoiceLineForm.js';
import { lineTotal } from '@rateleaf/core/invoiceTotals.js';
import { joinLabels } from '@rateleaf/core/text.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipChoice } from '../../components/ChipChoice.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { IconButton } from '../../components/IconButton.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { useServices } from '../../hooks/useServices.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { palette } from '../../styles/tokens.js';

const DIGIT_WIDTH = 10;

export const LineRow = memo(function LineRow({ line, lines, inputs }) {
  const { t, money, symbol, priceBasis, unitOptions } = useWording();
  const { typing } = useServices();
  const { line: read, errors } = readLineForm(line, typing);
  const error = errors && (errors.qty ?? errors.priceMinor);
  const name = [line.name, line.description].filter(Boolean).join(' ');
  const smallUnit = smallUnitOf(line.unit);

  const field = (key, label) => ({
    ref: (input) => void inputs.set(`${line.id}.${key}`, input),
    kind: 'number',
    'aria-label': label,
    value: line[key],
    enterKeyHint: 'done',
    submitBehavior: 'blurAndSubmit',
    boxStyle: [styles.box, errors?.[key] && styles.wrong],
    onChangeText: (text) => lines.change({ ...line, [key]: text }),
  });

  return (
    <View style={styles.line}>
      <View style={styles.heading}>
        <View style={styles.identity}>
          <Text variant="strong">{line.name}</Text>
          <Text variant="secondary" colour="muted">
            {joinLabels(line.description, priceBasis(line.unit))}
          </Text>
        </View>
        <View style={styles.together}>
          <Text variant="strong" figures>
            {error ? '—' : money(lineTotal(read))}
          </Text>
          <IconButton
            icon="trash-outline"
            label={t('invoice.removeLine', { name })}
            color={palette.red}
            onPress={() => lines.remove(line)}
          />
        </View>
      </View>
      <FieldFrame error={error && t(error.code, error.params)}>
        <View style={[layout.wrap, styles.controls]}>
          <View style={[styles.together, styles.stepper]}>
            <IconButton icon="remove" label={t('invoice.oneFewer', { name })} onPress={() => lines.step(line, -1)} />
            <View style={{ width: Math.min(Math.max(line.qty.length, 4), 11) * DIGIT_WIDTH + 18 }}>
              <TextField {...field('qty', t('invoice.quantityOf', { name }))} inputStyle={layout.centredText} />
            </View>
            <IconButton icon="add" label={t('invoice.oneMore', { name })} onPress={() => lines.step(line, 1)} />
          </View>
          <View style={[styles.price, { flexBasis: Math.min(line.priceMinor.length, 16) * DIGIT_WIDTH + 40 }]}>
            <TextField
              {...field('priceMinor', t('reprice.priceOf', { name }))}
              prefix={symbol}
              inputStyle={layout.rightText}
            />
          </View>
        </View>
      </FieldFrame>
      {smallUnit && (
        <ChipChoice
          label={t('invoice.unitOf', { name })}
          showsLabel={false}
          options={unitOptions([line.unit, smallUnit])}
          value={line.entryUnit}
          onChange={(unit) => lines.change(withEntryUnit(line, unit, typing))}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { gap: 4, paddingBottom: 12, borderBottomWidth: 1, borderColor: palette.border },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    marginRight: -12,
  },
  identity: { flexGrow: 1, flexBasis: 136 },
  together: { flexDirection: 'row', alignItems: 'center' },
  controls: { rowGap: 8 },
  stepper: { borderRadius: 24, backgroundColor: palette.fill },
  price: { flexGrow: 1 },
  box: { paddingHorizontal: 8, gap: 4 },
  wrong: { borderColor: palette.red },
});
