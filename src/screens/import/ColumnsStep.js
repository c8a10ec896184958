import { ScrollView } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ChoiceSheet } from '../../components/ChoiceSheet.js';
import { Footer } from '../../components/Footer.js';
import { Notice } from '../../components/Notice.js';
import { PickerField } from '../../components/PickerField.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';

const SAMPLE_LENGTH = 40;

const clipped = (text) => (text.length > SAMPLE_LENGTH ? `${[...text].slice(0, SAMPLE_LENGTH).join('')}…` : text);

export function ColumnsStep({ importing, isNewList, onNext }) {
  const { t } = useWording();
  const prompt = usePrompt();
  const { sheets, reader } = importing.file;
  const { columns } = importing.layout;
  const has = (field) => columns.some((column) => column.field === field);
  const isEnough = isNewList ? has('name') && has('sellPrice') : has('name') || has('code');
  const unsureCount = columns.filter((column) => column.unsure).length;
  const headerOf = (column) => column.header || t('importing.column', { number: column.index + 1 });

  async function chooseSheet() {
    const choices = sheets.map(({ name, rowCount }, value) => ({
      value,
      label: name,
      detail: t('importing.rows', { count: rowCount }),
    }));
    const index = await prompt(ChoiceSheet, { title: t('importing.sheet'), choices, selected: importing.sheetIndex });
    if (index !== undefined) importing.chooseSheet(index);
  }

  async function chooseField(column) {
    const choices = [
      { value: null, label: t('importing.leaveOut') },
      ...reader.IMPORT_FIELDS.map((value) => ({ value, label: t(`columns.${value}`) })),
    ];
    const field = await prompt(ChoiceSheet, { title: headerOf(column), choices, selected: column.field });
    if (field !== undefined) importing.assign(column.index, field);
  }

  return (
    <>
      <ScrollView contentContainerStyle={layout.cards}>
        {sheets.length > 1 && (
          <Card>
            <PickerField label={t('importing.sheet')} text={sheets[importing.sheetIndex].name} onPress={chooseSheet} />
          </Card>
        )}
        <Card title={t('importing.columnsTitle')}>
          {unsureCount > 0 && <Notice text={t('importing.unsure', { count: unsureCount })} />}
          {columns.map((column) => {
            const samples = column.samples.map(clipped).join(' · ') || t('importing.emptyColumn');
            return (
              <PickerField
                key={column.index}
                label={headerOf(column)}
                text={column.field && t(`columns.${column.field}`)}
                placeholder={t('importing.leaveOut')}
                icon={column.unsure ? 'help-circle' : null}
                hint={samples}
                warning={column.unsure ? t('importing.pleaseCheck', { samples }) : undefined}
                onPress={() => chooseField(column)}
              />
            );
          })}
        </Card>
      </ScrollView>
      <Footer>
        {!isEnough && <Notice text={t(isNewList ? 'importing.needsNameAndPrice' : 'importing.needsNameOrCode')} />}
        <Button label={t('exporting.preview')} disabled={!isEnough} onPress={onNext} />
      </Footer>
    </>
  );
}
