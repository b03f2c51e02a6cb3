import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { Icon } from '../content/icon';
import { Spinner } from '../feedback/spinner';
import { getShadowStyle } from '../surface-styles';
import { IconButton } from './icon-button';
import { InputBox, type InputProps } from './input-box';

interface SearchInputProps extends InputProps {
  isBusy?: boolean;
}

export function SearchInput({ isBusy = false, ...inputProps }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function clearText(): void {
    inputProps.onChangeText('');
  }

  return (
    <InputBox
      isCapsule
      role="searchbox"
      autoCorrect={false}
      enterKeyHint="search"
      leading={isBusy ? <Spinner /> : <Icon icon={Search} />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('ui.clear')}
            onPress={clearText}
            style={styles.clearButton}
          />
        )
      }
      style={getShadowStyle(colors)}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.xl },
});
