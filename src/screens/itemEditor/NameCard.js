import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { PhotoField } from '../../components/PhotoField.js';
import { PickerField } from '../../components/PickerField.js';
import { TextField } from '../../components/TextField.js';
import { useChooseCategory } from '../../hooks/useChooseCategory.js';
import { useWording } from '../../hooks/useWording.js';
import { selectCategories } from '../../store/catalogueSlice.js';
import { layout } from '../../styles/layout.js';

export function NameCard({ form, listId, startsFocused }) {
  const { t } = useWording();
  const chooseCategory = useChooseCategory(listId);
  const category = useSelector((state) =>
    selectCategories(state, listId).find(({ id }) => id === form.typed.categoryId),
  );

  async function pickCategory() {
    const categoryId = await chooseCategory(category?.id ?? null);
    if (categoryId !== undefined) form.set('categoryId', categoryId);
  }

  return (
    <Card>
      <TextField {...form.field('name')} kind="name" label={t('item.name')} isRequired autoFocus={startsFocused} />
      <View style={layout.columns}>
        <PickerField
          grow
          label={t('item.category')}
          text={category?.name}
          placeholder={t('categories.none')}
          icon={category && 'ellipse'}
          iconColor={category?.colour}
          onPress={pickCategory}
        />
        <PhotoField {...form.choice('photoHash')} label={t('item.photo')} size={72} />
      </View>
    </Card>
  );
}
