import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { typefaceOf } from '../locales/switchLanguage.js';
import { paperLook } from '../styles/paperLook.js';
import { palette } from '../styles/tokens.js';

/**
 * The theme, and the one place that makes room for the keyboard: screens, sheets and toasts all shrink with it.
 * Android needs the padding as much as iOS, because an edge-to-edge window is not resized.
 */
export function AppSurface({ children }) {
  const { language } = useTranslation().i18n;
  const look = useMemo(() => paperLook(typefaceOf(language)), [language]);
  return (
    <ThemeProvider theme={look}>
      <KeyboardAvoidingView behavior="padding" style={styles.surface}>
        <View style={styles.surface}>{children}</View>
      </KeyboardAvoidingView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: palette.page, overflow: 'hidden' },
});
