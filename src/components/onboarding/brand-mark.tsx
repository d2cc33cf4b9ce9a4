import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import icon from '@assets/icon.png';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';

export function BrandMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={14}>
      <Image source={icon} style={{ width: 68, height: 68, borderRadius: 18 }} />
      <View>
        <Text role="heading" variant="heading">
          {t('common.appName')}
        </Text>
        <Text variant="subtitle" color="$accent">
          {t('common.tagline')}
        </Text>
      </View>
    </Row>
  );
}
