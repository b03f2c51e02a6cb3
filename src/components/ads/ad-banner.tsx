import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { TextLink } from '@/components/ui/controls/text-link';
import { OPACITIES, RADII, SIZES, SPACING } from '@/constants/theme';
import { useAd } from '@/hooks/account/use-ad';
import { useErrorToast } from '@/hooks/ui/use-error-toast';
import { useTheme } from '@/hooks/ui/use-theme';
import { openPaywall } from '@/services/navigation';

import { ReportAdButton } from './report-ad-button';

/** Belongs at the very end of a screen, where it moves nothing when it appears. */
export function AdBanner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showErrorToast = useErrorToast();
  const ad = useAd();
  if (!ad) return null;

  const sponsoredAd = ad.kind === 'sponsored' ? ad : null;
  const text = sponsoredAd?.text ?? t('billing.ad.proPromotion');

  function openAd(): void {
    if (sponsoredAd) openBrowserAsync(sponsoredAd.url).catch(showErrorToast);
    else openPaywall();
  }

  return (
    <View style={[styles.banner, { backgroundColor: colors.inset }]}>
      <Pressable
        role={sponsoredAd ? 'link' : 'button'}
        aria-label={t('billing.ad.description', { text })}
        onPress={openAd}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <View style={[styles.label, { borderColor: colors.textSecondary }]}>
          <Text variant="caption" color="textSecondary">
            {t('billing.ad.label')}
          </Text>
        </View>
        <Text variant="note" color="textSecondary" style={styles.text}>
          {text}
        </Text>
      </Pressable>
      <View style={styles.links}>
        <TextLink isSmall label={t('billing.ad.remove')} onPress={openPaywall} />
        {sponsoredAd && <ReportAdButton ad={sponsoredAd} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.card,
  },
  content: {
    flexGrow: 1,
    flexBasis: 180,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  label: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.label,
    borderWidth: 1,
  },
  text: { flex: 1 },
  links: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  pressed: { opacity: OPACITIES.pressed },
});
