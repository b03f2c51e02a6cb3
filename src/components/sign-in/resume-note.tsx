import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Undo from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { SPACING } from '@/constants/theme';
import type { SignInReason } from '@/domain/account/sign-in-reason';

import { useSignInReason } from './use-sign-in-reason';

const ICONS: Record<SignInReason, LucideIcon> = {
  addSpot: MapPin,
  alerts: BellRing,
  chat: MessageCircle,
  checkIn: Users,
  details: Pencil,
  expired: Undo,
  moderation: Flag,
  purchase: Sparkles,
  rating: Star,
  report: Wind,
};

/** Names the action that continues after sign-in. */
export function ResumeNote(): ReactNode {
  const { t } = useTranslation();
  const reason = useSignInReason();
  if (!reason) return null;

  return (
    <View style={styles.note}>
      <Icon icon={ICONS[reason]} size={17} color="textSecondary" />
      <Text variant="note" color="textSecondary" style={styles.text}>
        {t(`account.resume.${reason}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
