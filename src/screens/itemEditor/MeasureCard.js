import { holdsPieces, UNITS, WEIGHT_UNITS } from '@rateleaf/core/measures.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { ChipChoice } from '../../components/ChipChoice.js';
import { TextField } from '../../components/TextField.js';
import { useLookUp } from '../../hooks/useLookUp.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { lookUpOwnUnits } from '../../store/itemThunks.js';
import { OwnUnitSheet } from './OwnUnitSheet.js';

export function MeasureCard({ form, onAnotherSize }) {
  const { t, unitOptions } = useWording();
  const prompt = usePrompt();
  const { unit } = form.typed;
  const units = [...new Set([...UNITS, ...(useLookUp(lookUpOwnUnits, []) ?? []), unit])];

  async function addUnit() {
    const added = await prompt(OwnUnitSheet, { known: unitOptions(units) });
    if (added) form.set('unit', added);
  }

  return (
    <Card title={t('item.measure')}>
      <ChipChoice
        {...form.choice('unit')}
        label={t('item.unit')}
        hint={t('item.unitHint')}
        options={unitOptions(units)}
      >
        <Chip icon="add" label={t('item.ownUnit')} onPress={addUnit} />
      </ChipChoice>
      {unit !== 'service' && (
        <>
          <TextField {...form.field('weight')} kind="number" label={t('item.weight')} hint={t('item.weightHint')} />
          <ChipChoice
            {...form.choice('weightUnit')}
            label={t('item.weightUnit')}
            showsLabel={false}
            options={unitOptions(WEIGHT_UNITS)}
          />
          <TextField
            {...form.field('packQty')}
            kind="number"
            label={t('item.packQty')}
            hint={t(holdsPieces(unit) ? 'item.packQtyPriced' : 'item.packQtyLabel')}
          />
        </>
      )}
      <TextField
        {...form.field('size')}
        label={t('item.size')}
        placeholder={t(unit === 'service' ? 'item.serviceSizeExample' : 'item.sizeExample')}
      />
      <Button kind="tinted" icon="duplicate-outline" label={t('item.anotherSize')} onPress={onAnotherSize} />
    </Card>
  );
}
