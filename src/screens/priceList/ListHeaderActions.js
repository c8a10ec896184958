import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton.js';
import { listName } from '../../hooks/useChooseList.js';
import { useMenu } from '../../hooks/useMenu.js';
import { useWording } from '../../hooks/useWording.js';

export function ListHeaderActions({ list, onStartSelection }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const openMenu = useMenu();

  const openScreen = (screenName) => navigation.navigate(screenName, { listId: list.id });
  const menuActions = [
    list.itemCount > 0 && { icon: 'checkbox-outline', label: t('selection.start'), run: onStartSelection },
    { icon: 'download-outline', label: t('importing.fromFile'), run: () => openScreen('Import') },
  ];
  return (
    <>
      <IconButton icon="albums-outline" label={t('categories.title')} onPress={() => openScreen('Categories')} />
      <IconButton icon="share-social-outline" label={t('exporting.title')} onPress={() => openScreen('Export')} />
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.more')}
        onPress={() => openMenu(listName(list, t), menuActions)}
      />
    </>
  );
}
