import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { Banner } from '@/components/ui/feedback/banner';
import { Spinner } from '@/components/ui/feedback/spinner';
import { Separator } from '@/components/ui/layout/separator';
import { SPACING } from '@/constants/theme';
import {
  useAcceptedPlatformSignIn,
  type PlatformSignInMutation,
} from '@/hooks/account/use-sign-in';
import { isNetworkError, isRateLimitError } from '@/services/api/api-error';

import { RequestErrorBanner } from './request-error-banner';

export function PlatformOption({ mutation }: { mutation: PlatformSignInMutation }): ReactNode {
  const { t } = useTranslation();
  const platformSignIn = useAcceptedPlatformSignIn();
  if (!platformSignIn) return null;

  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line}>
          <Separator />
        </View>
        <Text variant="note" color="textSecondary">
          {t('account.email.or')}
        </Text>
        <View style={styles.line}>
          <Separator />
        </View>
      </View>
      <platformSignIn.Button
        onPress={() => {
          if (!mutation.isPending) mutation.mutate(platformSignIn);
        }}
      />
      {mutation.isPending && <Spinner label={t('ui.loading')} />}
      {mutation.error && <PlatformErrorBanner error={mutation.error} />}
    </>
  );
}

function PlatformErrorBanner({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  if (isNetworkError(error) || isRateLimitError(error)) return <RequestErrorBanner error={error} />;
  return (
    <Banner
      isAnnounced
      tone="warning"
      title={t('account.errors.title')}
      detail={t('account.errors.platform')}
    />
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  line: { flex: 1 },
});
