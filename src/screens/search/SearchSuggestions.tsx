import type { LatLng } from '@keelway/domain/geo';
import type { Place, PoiType } from '@keelway/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { PlaceSymbol } from '../../components/PlaceSymbol';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { clearRecentPlaces, useRecentPlaceStore } from '../../stores/recentPlaceStore';
import { createStyles } from '../../theme';
import { PlaceList } from './PlaceList';

const SUGGESTED_TYPES: PoiType[] = ['marina', 'berth', 'anchorage', 'fuel', 'ramp', 'lock'];

interface SearchSuggestionsProps {
  origin: LatLng;
  onSearch: (text: string) => void;
  onChoose: (place: Place) => void;
}

/** What the Search screen offers before anything is typed. */
export function SearchSuggestions({ origin, onSearch, onChoose }: SearchSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const recentPlaces = useRecentPlaceStore(state => state.places);
  return (
    <>
      <Section title={t('search.nearby')}>
        <Row gap="sm" isWrapping>
          {SUGGESTED_TYPES.map(type => (
            <Touchable key={type} onPress={() => onSearch(t(`layers.types.${type}`))} style={styles.chip}>
              <PlaceSymbol kind={type} />
              <Text variant="subheadStrong">{t(`layers.types.${type}`)}</Text>
            </Touchable>
          ))}
        </Row>
      </Section>
      {recentPlaces.length > 0 && (
        <Column>
          <Row style={styles.heading}>
            <Text variant="subheadStrong" color="textSecondary" role="heading">
              {t('search.recent')}
            </Text>
            <Button
              variant="text"
              label={t('search.clearRecent')}
              accessibilityLabel={t('search.clearRecentLabel')}
              onPress={clearRecentPlaces}
            />
          </Row>
          <PlaceList places={recentPlaces} origin={origin} onChoose={onChoose} />
        </Column>
      )}
      <Text variant="footnote" color="textSecondary">
        {t('search.hint')}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  chip: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: sizes.minTouchTarget,
    paddingLeft: spacing.sm - spacing.xxs,
    paddingRight: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: { justifyContent: 'space-between' },
}));
