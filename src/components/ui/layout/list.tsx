import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useTheme } from '@/hooks/ui/use-theme';

import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { Card } from './card';
import { Separator } from './separator';

/** A card that draws a separator between its direct children. */
export function ListGroup({ children, ...viewProps }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card isFlush {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowContentProps {
  title: string;
  titleVariant?: 'body' | 'strong' | 'subheading';
  titleColor?: ColorName;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  leading?: ReactNode;
  /** A badge or icon inside the pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

interface ListRowProps extends ListRowContentProps {
  /** A control with its own press handler, outside the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
}

export function ListRow({
  action,
  onPress,
  'aria-label': ariaLabel,
  ...contentProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <ListRowContent hasChevron={onPress !== undefined && !action} {...contentProps} />
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={ariaLabel}
          onPress={onPress}
          style={({ pressed }) => [styles.content, pressed && { backgroundColor: colors.inset }]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

function ListRowContent({
  title,
  titleVariant = 'body',
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron,
  children,
}: ListRowContentProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <>
      {leading}
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <View style={isLargeText ? styles.stackedTexts : styles.texts}>
          <Text variant={titleVariant} color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="note" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {value !== undefined && (
          <Text color="textSecondary" align={isLargeText ? 'left' : 'right'} style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
  stackedTexts: { alignSelf: 'stretch' },
  value: { flexShrink: 1 },
  chevron: { marginHorizontal: -SPACING.xs },
  action: { paddingRight: SPACING.gutter },
});
