import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/content/icon-circle';
import { Text } from '@/components/ui/content/text';
import { ListGroup, ListRow } from '@/components/ui/layout/list';
import { SPACING } from '@/constants/theme';

const BENEFITS = [
  { name: 'spots', icon: InfinityIcon },
  { name: 'alerts', icon: BellRing },
  { name: 'noAds', icon: EyeOff },
] as const;

interface BenefitsCardProps {
  title: string;
  isUnlocked?: boolean;
  /** Shown between the title and the benefits. */
  children: ReactNode;
}

export function BenefitsCard({
  title,
  isUnlocked = false,
  children,
}: BenefitsCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <View style={styles.header}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        {children}
      </View>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          leading={
            isUnlocked ? (
              <IconCircle icon={Check} fill="accent" color="onAccent" />
            ) : (
              <IconCircle icon={icon} />
            )
          }
          title={t(`billing.benefits.${name}.title`)}
          titleVariant="subheading"
          subtitle={t(`billing.benefits.${name}.detail`)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, padding: SPACING.gutter },
});
