import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Question } from '../../components/Question.js';
import { RegionalCard } from '../../components/RegionalCard.js';
import { Screen } from '../../components/Screen.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useNextNumberPrompt } from '../../hooks/useNextNumberPrompt.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { useWording } from '../../hooks/useWording.js';
import { selectBackup } from '../../store/backupSlice.js';
import { selectShop } from '../../store/catalogueSlice.js';
import { changeShop } from '../../store/shopThunks.js';
import { palette, radius, space } from '../../styles/tokens.js';
import { BackupCard } from './BackupCard.js';
import { DeleteDataDialog } from './DeleteDataDialog.js';
import { SignInBanner } from './SignInBanner.js';

const EXAMPLE_PRICE = 10_000;

export function ShopSettingsScreen({ navigation }) {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const prompt = usePrompt();
  const editNextNumber = useNextNumberPrompt();
  const shopName = useSelector((state) => selectShop(state)?.name);
  const isSignedIn = useSelector((state) => selectBackup(state).isSignedIn);

  const confirmCurrency = (currency) =>
    prompt(Question, {
      icon: 'cash-outline',
      tone: 'amber',
      title: t('settings.currencyTitle'),
      message: t('settings.currencyWarning', {
        before: wording.money(EXAMPLE_PRICE),
        after: wording.inCurrency(currency).money(EXAMPLE_PRICE),
      }),
      confirmLabel: t('settings.changeCurrency'),
    });

  const changeRegional = (change) =>
    attempt(async () => {
      if (!change.currency || (await confirmCurrency(change.currency))) await dispatch(changeShop(change));
    });

  return (
    <Screen isTab scrolls title={t('tabs.settings')}>
      {isSignedIn ? <BackupCard /> : <SignInBanner onSignIn={() => navigation.navigate('SignIn')} />}
      <Card title={t('settings.shop')}>
        <MenuRow
          icon="storefront-outline"
          label={t('settings.profile')}
          detail={shopName}
          leadsOn
          onPress={() => navigation.navigate('ShopProfile')}
        />
        <MenuRow
          icon="receipt-outline"
          label={t('numbering.title')}
          detail={t('numbering.summary')}
          leadsOn
          onPress={() => attempt(editNextNumber)}
        />
      </Card>
      <RegionalCard currency={wording.currency} dateFormat={wording.dateFormat} onChange={changeRegional} />
      <MenuRow
        icon="trash-outline"
        label={t('deletion.action')}
        destroys
        style={styles.destroying}
        onPress={() => prompt(DeleteDataDialog)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  destroying: {
    paddingHorizontal: space.card,
    paddingVertical: 8,
    borderRadius: radius.card,
    backgroundColor: palette.redTint,
  },
});
