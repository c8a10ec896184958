import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { typefaceOf } from '../locales/switchLanguage.js';
import { createPaperTheme } from '../styles/createPaperTheme.js';
import { palette } from '../styles/tokens.js';

/**
 * The theme, and the one place that makes room for the keyboard: screens, sheets and toasts all shrink with it.
 * Android needs the padding as much as iOS, because an edge-to-edge window is not resized.
 */
export function AppSurface({ children }) {
  const { language } = useTranslation().i18n;
  // Paper's default theme. Its Babel plugin cannot map an MD3LightTheme import, which would load every component.
  const baseTheme = useTheme();
  const theme = useMemo(() => createPaperTheme(baseTheme, typefaceOf(language)), [baseTheme, language]);
  return (
    <ThemeProvider theme={theme}>
      <KeyboardAvoidingView behavior="padding" style={styles.surface}>
        <View style={styles.surface}>{children}</View>
      </KeyboardAvoidingView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: palette.page, overflow: 'hidden' },
});
