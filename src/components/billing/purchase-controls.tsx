import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { Button } from '@/components/ui/controls/button';
import { TextLink } from '@/components/ui/controls/text-link';
import { Banner } from '@/components/ui/feedback/banner';
import { SPACING } from '@/constants/theme';
import { useBillingStatus, type ProPurchase } from '@/hooks/account/use-pro-purchase';
import { isNetworkError } from '@/services/api/api-error';
import { isPurchaseProblem } from '@/services/billing/pro-purchase';
import { getErrorText } from '@/services/error-text';
import { goBack } from '@/services/navigation';

import { ProblemBanner } from './problem-banner';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function PurchaseControls({ purchase }: { purchase: ProPurchase }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.controls}>
      <PurchaseAction purchase={purchase} />
      <View style={styles.links}>
        <TextLink
          isSmall
          label={t(purchase.runningAction === 'restore' ? 'billing.restoring' : 'billing.restore')}
          isDisabled={purchase.runningAction !== null}
          onPress={() => {
            purchase.startAction('restore');
          }}
        />
        {LEGAL_PAGES.map((page) => (
          <TextLink
            key={page}
            isSmall
            label={t(`billing.${page}`)}
            onPress={() => {
              router.navigate(`/legal/${page}`);
            }}
          />
        ))}
      </View>
    </View>
  );
}

function PurchaseAction({
  purchase: { outcome, runningAction, startAction },
}: {
  purchase: ProPurchase;
}): ReactNode {
  const { t } = useTranslation();
  const { data: status, error, refetch } = useBillingStatus();

  if (error && !status) {
    return (
      <>
        <Banner
          tone={isNetworkError(error) ? 'offline' : 'warning'}
          title={t('billing.offer.priceFailed')}
          detail={getErrorText(error, t)}
        />
        <Button label={t('common.actions.retry')} onPress={() => void refetch()} />
      </>
    );
  }
  if (status?.isAvailable === false) {
    return (
      <>
        <ProblemBanner problem="unavailable" />
        <Button variant="secondary" label={t('billing.offer.stayFree')} onPress={goBack} />
      </>
    );
  }
  return (
    <>
      {isPurchaseProblem(outcome) && !runningAction && <ProblemBanner problem={outcome} />}
      <View>
        <Text variant="title" align="center" color={status ? 'text' : 'textSecondary'}>
          {status
            ? t('billing.offer.price', { price: status.price })
            : t('billing.offer.priceLoading')}
        </Text>
        <Text variant="note" color="textSecondary" align="center">
          {t('billing.offer.priceNote')}
        </Text>
      </View>
      <Button
        label={t('billing.offer.action')}
        isLoading={runningAction === 'purchase'}
        isDisabled={!status || runningAction === 'restore'}
        onPress={() => {
          startAction('purchase');
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: SPACING.md,
    marginVertical: -SPACING.sm,
  },
});
