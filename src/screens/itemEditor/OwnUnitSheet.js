import { collectFields, readText } from '@rateleaf/core/fields.js';
import { LIMITS } from '@rateleaf/core/limits.js';
import { foldText } from '@rateleaf/core/text.js';
import { FormSheet } from '../../components/FormSheet.js';
import { TextField } from '../../components/TextField.js';
import { useForm } from '../../hooks/useForm.js';
import { useWording } from '../../hooks/useWording.js';

const readUnit = (form) => collectFields({ unit: readText(form.unit, { limit: LIMITS.unitLength, required: true }) });

/** A prompt that closes with a unit. A word that is one of the `known` options gives that unit, not a twin of it. */
export function OwnUnitSheet({ known, onClose }) {
  const { t } = useWording();
  const form = useForm({ unit: '' }, readUnit);
  const save = form.submit(({ unit }) =>
    onClose(known.find(({ value, label }) => [value, label].map(foldText).includes(foldText(unit)))?.value ?? unit),
  );
  return (
    <FormSheet form={form} title={t('item.ownUnit')} saveLabel={t('common.add')} onSave={save} onClose={onClose}>
      <TextField
        {...form.field('unit')}
        label={t('item.unitName')}
        placeholder={t('item.unitExample')}
        autoCapitalize="none"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}
