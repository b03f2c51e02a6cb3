import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

import { OPACITIES, SIZES, SPACING, type ColorName } from '@/constants/theme';

import { Icon } from '../content/icon';
import { Text } from '../content/text';

interface TextLinkProps extends Omit<ViewProps, 'children'> {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  isSmall?: boolean;
  isDisabled?: boolean;
}

/** Has the role `button`; pass `role="link"` when it opens a web page. */
export function TextLink({
  label,
  icon,
  color = 'link',
  isSmall = false,
  isDisabled = false,
  style,
  ...pressableProps
}: TextLinkProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.link,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} size={isSmall ? 14 : 18} color={color} />}
      <Text variant={isSmall ? 'noteStrong' : 'strong'} color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
