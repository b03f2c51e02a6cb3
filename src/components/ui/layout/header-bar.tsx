import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { Text } from '../content/text';
import { IconButton } from '../controls/icon-button';
import { Column } from './column';

/** A longer title does not fit on one line between two buttons. */
const MAX_TITLE_LENGTH = 16;

function getCompactVariant(title: string): TextVariant {
  return title.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
}

export interface HeaderBarProps {
  title?: string;
  subtitle?: string;
  /** Shows the back button. */
  onBack?: () => void;
  /** Takes the position of the title. */
  headerContent?: ReactNode;
  /** Controls at the end of the bar. */
  headerAction?: ReactNode;
}

/** The top of a screen: safe area, status bar style, back button, title and action. */
export function HeaderBar({
  title,
  subtitle,
  onBack,
  headerContent,
  headerAction,
}: HeaderBarProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <Column style={[styles.bar, { paddingTop: Math.max(insets.top, SPACING.xl) }]}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {onBack && <IconButton icon={ArrowLeft} label={t('common.actions.back')} onPress={onBack} />}
      <View style={styles.content}>
        {title !== undefined && (
          <Text
            role="heading"
            variant={onBack ? getCompactVariant(title) : 'display'}
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="noteStrong" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
        {headerContent}
      </View>
      {headerAction}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.xs },
  content: { flex: 1, minHeight: SIZES.field, justifyContent: 'center' },
});
