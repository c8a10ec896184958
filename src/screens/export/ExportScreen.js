import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useWording } from '../../hooks/useWording.js';
import { layout } from '../../styles/layout.js';
import { TileChoice } from './TileChoice.js';
import { useListSections } from './useListSections.js';

const FORMATS = { pdf: 'document-text-outline', xlsx: 'grid-outline', png: 'image-outline' };
const LAYOUTS = { list: 'list-outline', cards: 'apps-outline', rates: 'reader-outline' };

export function ExportScreen({ navigation, route }) {
  const { listId } = route.params;
  const { t, sectionName } = useWording();
  const { sections, isComplete } = useListSections(listId);
  // Cost and stock start off every time, so that they are never shared out of habit.
  const [options, setOptions] = useState({
    format: 'pdf',
    layoutName: 'list',
    showsCost: false,
    showsStock: false,
    omittedIds: [],
  });
  const option = (name) => ({ value: options[name], onChange: (value) => setOptions({ ...options, [name]: value }) });
  const { value: omittedIds, onChange: omit } = option('omittedIds');

  const count = sections.reduce((sum, { id, items }) => sum + (omittedIds.includes(id) ? 0 : items.length), 0);
  const toggle = (id) =>
    omit(omittedIds.includes(id) ? omittedIds.filter((other) => other !== id) : [...omittedIds, id]);
  const tiles = (icons, labelOf) =>
    Object.entries(icons).map(([value, icon]) => ({ value, icon, label: labelOf(value) }));

  const footer = (
    <>
      {isComplete && count === 0 && (
        <Notice text={t(sections.length > 0 ? 'exporting.nothingChosen' : 'exporting.emptyList')} />
      )}
      <Button
        label={isComplete && count > 0 ? t('exporting.previewItems', { count }) : t('exporting.preview')}
        isBusy={!isComplete}
        disabled={count === 0}
        onPress={() => navigation.navigate('ExportPreview', { listId, ...options })}
      />
    </>
  );

  return (
    <Screen scrolls title={t('exporting.title')} footer={footer}>
      <TileChoice
        {...option('format')}
        title={t('exporting.format')}
        options={tiles(FORMATS, (name) => t(`exporting.formats.${name}`))}
      />
      {options.format !== 'xlsx' && (
        <TileChoice
          {...option('layoutName')}
          title={t('exporting.layout')}
          options={tiles(LAYOUTS, (name) => t(`exporting.layouts.${name}`))}
        />
      )}
      <Card title={t('exporting.private')}>
        <View>
          <SwitchRow {...option('showsCost')} label={t('exporting.withCost')} />
          <SwitchRow {...option('showsStock')} label={t('exporting.withStock')} />
        </View>
      </Card>
      {sections.length > 1 && (
        <Card title={t('categories.title')}>
          <View style={layout.wrap}>
            <Chip
              role="checkbox"
              label={t('common.all')}
              isChosen={omittedIds.length === 0}
              onPress={() => omit(omittedIds.length > 0 ? [] : sections.map(({ id }) => id))}
            />
            {sections.map((section) => (
              <Chip
                key={section.id}
                role="checkbox"
                value={section.id}
                label={sectionName(section)}
                colour={section.category?.colour}
                isChosen={!omittedIds.includes(section.id)}
                onPress={toggle}
              />
            ))}
          </View>
        </Card>
      )}
    </Screen>
  );
}
