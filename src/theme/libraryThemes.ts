import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {DefaultTheme as PaperTheme} from 'react-native-paper';
import type {Theme} from './useTheme';

export function createNavigationTheme({isDark, colors}: Theme) {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function createPaperTheme({isDark, colors}: Theme) {
  return {
    ...PaperTheme,
    dark: isDark,
    colors: {
      ...PaperTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outlineVariant: colors.border,
      backdrop: colors.backdrop,
    },
  };
}
