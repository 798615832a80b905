import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card, Section } from '../../components/Card';
import { FeatureRow } from '../../components/FeatureRow';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';

const PLANNING_TOPICS = [
  { key: 'boat', icon: 'ferry' },
  { key: 'stops', icon: 'map-marker-path' },
  { key: 'duration', icon: 'clock-outline' },
] as const;

const LIMIT_TOPICS = [
  { key: 'heights', icon: 'bridge' },
  { key: 'openWater', icon: 'waves' },
  { key: 'underway', icon: 'navigation-variant' },
] as const;

const VERDICTS = [
  { key: 'passable', tone: 'success' },
  { key: 'unverified', tone: 'warning' },
  { key: 'blocked', tone: 'danger' },
] as const;

function TopicCard({ topics }: { topics: typeof PLANNING_TOPICS | typeof LIMIT_TOPICS }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded>
      <Column gap="lg">
        {topics.map(({ key, icon }) => (
          <FeatureRow key={key} icon={icon} title={t(`usage.${key}.title`)} text={t(`usage.${key}.text`)} />
        ))}
      </Column>
    </Card>
  );
}

export function UsageInstructionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Banner tone="info" title={t('usage.aid.title')} message={t('usage.aid.text')} />
      <Section title={t('usage.planningSection')}>
        <TopicCard topics={PLANNING_TOPICS} />
      </Section>
      <Section title={t('usage.verdictSection')}>
        {VERDICTS.map(({ key, tone }) => (
          <Banner key={key} tone={tone} title={t(`usage.${key}.title`)} message={t(`usage.${key}.text`)} />
        ))}
      </Section>
      <Section title={t('usage.limitSection')}>
        <TopicCard topics={LIMIT_TOPICS} />
      </Section>
    </Screen>
  );
}
