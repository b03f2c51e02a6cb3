import Footprints from 'lucide-react-native/icons/footprints';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/content/icon-circle';
import { StatusTag } from '@/components/ui/content/status-tag';
import { Text } from '@/components/ui/content/text';
import { TextLink } from '@/components/ui/controls/text-link';
import { SPACING } from '@/constants/theme';
import type { DetailField } from '@/domain/community/spot-details';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';

import type { CurrentDetail } from './current-detail';
import { useDetailTexts } from './use-detail-texts';

const FIELD_ICONS = {
  tide: Waves,
  entry: Footprints,
  height: MoveVertical,
  parking: SquareParking,
  showers: ShowerHead,
  other: NotebookPen,
};

interface DetailRowProps {
  detail: CurrentDetail;
  onEdit: (field: DetailField) => void;
  onOpenHistory: (field: DetailField) => void;
}

export function DetailRow({ detail, onEdit, onOpenHistory }: DetailRowProps): ReactNode {
  const { field, value, latestRevision, isEstimate } = detail;
  const { t } = useTranslation();
  const { formatValue, formatByline } = useDetailTexts();
  const lineStyles = useIsLargeText() ? stackedStyles : inlineStyles;
  const title = t(`details.fields.${field}.title`);
  const editLabel = t(value ? 'details.actions.edit' : 'details.actions.add');
  const historyLabel = t('details.actions.history');

  return (
    <View style={styles.row}>
      <IconCircle icon={FIELD_ICONS[field]} />
      <View style={styles.body}>
        <View style={lineStyles.line}>
          <Text role="heading" variant="subheading" style={lineStyles.lineText}>
            {title}
          </Text>
          <TextLink
            isSmall
            icon={value ? Pencil : Plus}
            label={editLabel}
            aria-label={`${editLabel}: ${title}`}
            onPress={() => {
              onEdit(field);
            }}
            style={lineStyles.link}
          />
        </View>
        {value ? (
          <Text selectable>{formatValue(detail)}</Text>
        ) : (
          <Text color="textSecondary">{t(`details.fields.${field}.prompt`)}</Text>
        )}
        {isEstimate && (
          <View style={lineStyles.line}>
            <StatusTag label={t('details.tide.estimate')} isDashed />
          </View>
        )}
        {latestRevision && (
          <View style={lineStyles.line}>
            <Text variant="note" color="textSecondary" style={lineStyles.lineText}>
              {formatByline(latestRevision)}
            </Text>
            <TextLink
              isSmall
              color="textSecondary"
              label={historyLabel}
              aria-label={`${historyLabel}: ${title}`}
              onPress={() => {
                onOpenHistory(field);
              }}
              style={lineStyles.link}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xl, padding: SPACING.xl, paddingRight: SPACING.gutter },
  body: { flex: 1, gap: SPACING.xxs },
});

const inlineStyles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lineText: { flex: 1 },
  // The touch target extends beyond its line of text.
  link: { marginVertical: -SPACING.xl },
});

const stackedStyles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  lineText: { alignSelf: 'stretch' },
  link: { justifyContent: 'flex-start' },
});
