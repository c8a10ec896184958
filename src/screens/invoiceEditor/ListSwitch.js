import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Icon } from '../../components/Icon.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { listName, useChooseList } from '../../hooks/useChooseList.js';
import { useWording } from '../../hooks/useWording.js';
import { rememberPreferences } from '../../store/preferencesSlice.js';
import { layout } from '../../styles/layout.js';
import { palette, TOUCH_TARGET } from '../../styles/tokens.js';

export function ListSwitch({ list }) {
  const { t } = useWording();
  const dispatch = useDispatch();
  const chooseList = useChooseList();

  async function change() {
    const billingListId = await chooseList(t('invoice.billFrom'), { selected: list.id, canCreate: false });
    if (billingListId) dispatch(rememberPreferences({ billingListId }));
  }

  return (
    <Tappable aria-label={`${t('invoice.billFrom')}: ${listName(list, t)}`} onPress={change} style={styles.button}>
      <Text variant="label" colour="blue" numberOfLines={1} style={layout.shrink}>
        {listName(list, t)}
      </Text>
      <Icon name="chevron-down" size={16} color={palette.blue} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET,
    maxWidth: '38%',
    paddingLeft: 8,
  },
});
