import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { ListGroup } from '@/components/ui/layout/list';
import { Screen } from '@/components/ui/layout/screen';
import { SPACING } from '@/constants/theme';
import { buildConfig } from '@/services/build-config';
import { goBack } from '@/services/navigation';

export function LegalTextScreen({ page }: { page: 'safety' | 'privacy' | 'terms' }): ReactNode {
  const { t } = useTranslation();
  const { operatorName, supportEmail } = buildConfig;

  return (
    <Screen title={t(`legal.${page}.title`)} onBack={goBack}>
      <ListGroup>
        {t(`legal.${page}.sections`, { returnObjects: true }).map(({ title, body }) => (
          <View key={title} style={styles.section}>
            <Text role="heading" variant="subheading">
              {title}
            </Text>
            <Text selectable>{body}</Text>
          </View>
        ))}
      </ListGroup>
      {operatorName !== undefined && (
        <Text selectable variant="note" color="textSecondary" align="center">
          {t('legal.operator', { operatorName })} {supportEmail}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, padding: SPACING.gutter },
});
