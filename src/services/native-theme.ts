import { Appearance } from 'react-native';

import type { ThemeSetting } from '@/domain/account/settings';

export function setNativeTheme(theme: ThemeSetting): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
