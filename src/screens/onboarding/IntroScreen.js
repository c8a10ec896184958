import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import mark from '../../../assets/mark.png';
import { Button } from '../../components/Button.js';
import { ChipChoice } from '../../components/ChipChoice.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { LANGUAGE_CHOICES } from '../../locales/index.js';
import { switchLanguage } from '../../locales/switchLanguage.js';
import { layout } from '../../styles/layout.js';

export function IntroScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const footer = (
    <>
      <Button icon="mail-outline" label={t('intro.signIn')} onPress={() => navigation.navigate('SignIn')} />
      <Button kind="tinted" label={t('intro.withoutAccount')} onPress={() => navigation.navigate('ShopSetup')} />
      <Text variant="hint" colour="muted" style={layout.centredText}>
        {t('intro.withoutAccountHint')}
      </Text>
    </>
  );
  return (
    <Screen scrolls footer={footer}>
      <View style={styles.languages}>
        <ChipChoice
          label={t('shop.language')}
          showsLabel={false}
          options={LANGUAGE_CHOICES}
          value={i18n.language}
          onChange={(language) => switchLanguage(i18n, language)}
        />
      </View>
      <View style={[styles.hero, layout.centred]}>
        <Image source={mark} aria-hidden style={styles.mark} />
        <Text role="heading" variant="title" style={layout.centredText}>
          {t('intro.title')}
        </Text>
        <Text colour="muted" style={[layout.centredText, styles.pitch]}>
          {t('intro.pitch')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  languages: { alignItems: 'flex-end' },
  hero: { flexGrow: 1, gap: 12, paddingBottom: 32 },
  mark: { width: 104, height: 104, marginBottom: 12 },
  pitch: { maxWidth: 320 },
});
