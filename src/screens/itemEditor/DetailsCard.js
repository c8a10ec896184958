import { Card } from '../../components/Card.js';
import { ColourChoice } from '../../components/ColourChoice.js';
import { IconButton } from '../../components/IconButton.js';
import { TextField } from '../../components/TextField.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { palette } from '../../styles/tokens.js';
import { CodeScanSheet } from './CodeScanSheet.js';

export function DetailsCard({ form }) {
  const { t } = useWording();
  const prompt = usePrompt();

  async function scan() {
    const code = await prompt(CodeScanSheet);
    if (code) form.set('code', code);
  }

  return (
    <Card title={t('item.details')}>
      <TextField
        {...form.field('code')}
        kind="code"
        label={t('item.code')}
        hint={t('item.codeHint')}
        accessory={<IconButton icon="barcode-outline" label={t('scan.code')} color={palette.blue} onPress={scan} />}
      />
      {form.typed.unit !== 'service' && (
        <TextField {...form.field('stock')} kind="signed" label={t('item.stock')} hint={t('item.stockHint')} />
      )}
      <TextField {...form.field('description')} kind="paragraph" label={t('item.description')} />
      <ColourChoice {...form.choice('colour')} isOptional hint={t('item.colourHint')} />
    </Card>
  );
}
