import { Appearance } from 'react-native';

import type { ThemeSetting } from '@/domain/settings';

export function setNativeTheme(theme: ThemeSetting): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
