import { useIsFocused } from '@react-navigation/native';
import { CodeScanner } from '../../components/camera/CodeScanner.js';
import { Question } from '../../components/Question.js';
import { Screen } from '../../components/Screen.js';
import { useChooseList } from '../../hooks/useChooseList.js';
import { useFindByCode } from '../../hooks/useFindByCode.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';

export function ScanScreen({ navigation }) {
  const { t } = useWording();
  const chooseList = useChooseList();
  const findByCode = useFindByCode();
  const prompt = usePrompt();

  async function offerNewItem(code) {
    const wantsItem = await prompt(Question, {
      icon: 'barcode-outline',
      title: t('scan.unknown'),
      message: code,
      confirmLabel: t('scan.newItem'),
    });
    const listId = wantsItem && (await chooseList(t('scan.whichList')));
    if (listId) navigation.navigate('ItemEditor', { listId, code });
  }

  async function open(code) {
    const { isKnown, item } = await findByCode(code);
    if (item) navigation.navigate('ItemEditor', { listId: item.listId, item });
    else if (!isKnown) await offerNewItem(code);
  }

  return (
    <Screen isTab isWide title={t('tabs.scan')} subtitle={t('scan.hint')}>
      <CodeScanner isShown={useIsFocused()} onCode={open} />
    </Screen>
  );
}
