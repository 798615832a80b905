import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { openLink } from '../../components/openLink';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';

const SECTIONS = [
  'service',
  'safety',
  'account',
  'premium',
  'fairUse',
  'privacy',
  'google',
  'liability',
  'changes',
] as const;

const LINKS = [
  { name: 'googleTerms', url: 'https://maps.google.com/help/terms_maps/' },
  { name: 'googlePrivacy', url: 'https://policies.google.com/privacy' },
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'openMeteo', url: 'https://open-meteo.com/' },
  { name: 'tides', url: 'https://github.com/openwatersio/tide-database' },
  { name: 'pegelonline', url: 'https://www.pegelonline.wsv.de/' },
  { name: 'usgs', url: 'https://waterdata.usgs.gov/' },
] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      {SECTIONS.map((section, index) => (
        <Column key={section} gap="xs">
          <Text variant="headline" role="heading">
            {`${index + 1}. ${t(`terms.sections.${section}.title`)}`}
          </Text>
          <Text color="textSecondary" selectable>
            {t(`terms.sections.${section}.text`)}
          </Text>
        </Column>
      ))}
      <Section title={t('terms.credits')}>
        <RowGroup isInset={false}>
          {LINKS.map(({ name, url }) => (
            <ListRow
              key={name}
              title={t(`terms.links.${name}.title`)}
              subtitle={t(`terms.links.${name}.subtitle`)}
              trailing={<Icon name="open-in-new" size="small" color="textSecondary" />}
              hasChevron={false}
              onPress={() => openLink(t, url)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
