import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles, TONES } from '../../theme';
import type { NewsItem } from './newsItems';
import { getNoticeCategory } from './noticeCategory';

interface NewsRowProps extends NewsItem {
  isOnPlannedRoute: boolean;
  nowMs: number;
}

/** One notice. The rows of a section join into one card, which a virtualised list cannot wrap around them. */
export function NewsRow({
  notice,
  section,
  isFirstInSection,
  isLastInSection,
  isOnPlannedRoute,
  nowMs,
}: NewsRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const category = getNoticeCategory(notice);
  const { foreground, icon } = TONES[category.tone];

  return (
    <>
      {isFirstInSection && (
        <Text variant="subheadStrong" color="textSecondary" role="heading" style={styles.sectionTitle}>
          {t(`news.${section}`)}
        </Text>
      )}
      <View style={[styles.card, isFirstInSection && styles.cardTop, isLastInSection && styles.cardBottom]}>
        {!isFirstInSection && <View style={styles.divider} />}
        <Touchable onPress={() => navigation.navigate('NewsDetail', { noticeId: notice.id })} style={styles.row}>
          <IconTile icon={icon} tone={category.tone} />
          <Column gap="xxs" isFlexible>
            <Row gap="sm" isWrapping style={styles.heading}>
              <Text variant="footnoteStrong" color={foreground}>
                {t(`news.categories.${category.key}`)}
              </Text>
              <Text variant="footnote" color="textSecondary">
                {formatDay(Date.parse(notice.publishedAt), nowMs)}
              </Text>
            </Row>
            <Text variant="bodyStrong" numberOfLines={4}>
              {notice.title}
            </Text>
            <Text variant="subhead" color="textSecondary" numberOfLines={2}>
              {notice.region}
            </Text>
            {isOnPlannedRoute && (
              <Row>
                <Badge icon="map-marker-path" label={t('news.onPlannedRoute')} />
              </Row>
            )}
          </Column>
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  sectionTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  card: { backgroundColor: colors.surface, borderColor: colors.border, borderLeftWidth: 1, borderRightWidth: 1 },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  cardBottom: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, marginLeft: sizes.iconTile + 2 * spacing.md, backgroundColor: colors.border },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  heading: { justifyContent: 'space-between' },
}));
