import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { SPACING } from '@/constants/theme';
import { useBillingStatus, type ProPurchase } from '@/hooks/use-pro-purchase';
import { isNetworkError } from '@/services/api/api-error';
import { getErrorText } from '@/services/error-text';
import { goBack } from '@/services/navigation';
import { isPurchaseProblem } from '@/services/pro-purchase';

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
