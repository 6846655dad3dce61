import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { DefaultTheme, PaperProvider } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';
import { useI18n } from '../../i18n/I18nContext';
import { getColors, IsDarkContext, type Colors } from './theme';

/** Both schemes extend `DefaultTheme`: importing `MD3DarkTheme` would bundle all of Paper. */
function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondaryContainer: colors.surfaceVariant,
      onSecondaryContainer: colors.text,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.scrim,
    },
  };
}

/** Applies the system's color scheme and the language's layout direction to `children`. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const colors = getColors(isDark);
  const { direction } = useI18n();
  const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
  return (
    <View style={[styles.root, { direction, backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <IsDarkContext value={isDark}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </IsDarkContext>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
