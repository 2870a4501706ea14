import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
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
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      outlineVariant: colors.border,
      backdrop: colors.backdrop,
    },
  };
}
