import { View } from '@tamagui/core';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../onboarding/brand-mark';
import { BellRing, CarFront, Gauge, House, MapIcon, Megaphone, Search, Sun, UserRound } from '../ui/icons';
import { Row } from '../ui/layout';
import { RowContent, RowGroup, SectionTitle } from '../ui/list';
import { Page } from '../ui/page';
import { Text } from '../ui/text';

const TOPIC_ICONS = {
  traffic: CarFront,
  roads: MapIcon,
  weather: Sun,
  requests: Search,
  commute: House,
  reports: Megaphone,
  speeds: Gauge,
  account: UserRound,
  smartAlerts: BellRing,
};

function TopicList({ topics }: { topics: (keyof typeof TOPIC_ICONS)[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {topics.map((topic) => (
        <View key={topic} paddingBottom={12}>
          <Row>
            <RowContent icon={TOPIC_ICONS[topic]} title={t(`about.topics.${topic}.title`)} />
          </Row>
          <Text variant="muted">{t(`about.topics.${topic}.body`)}</Text>
        </View>
      ))}
    </RowGroup>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('about.title')}>
      <Row justifyContent="space-between" padding={4}>
        <BrandMark />
        <Text variant="caption">{t('about.version', { version: Constants.expoConfig?.version ?? '' })}</Text>
      </Row>
      <SectionTitle title={t('about.sourcesTitle')} />
      <TopicList topics={['traffic', 'roads', 'weather']} />
      <SectionTitle title={t('about.privacyTitle')} />
      <TopicList topics={['requests', 'commute', 'reports', 'speeds', 'account', 'smartAlerts']} />
    </Page>
  );
}
