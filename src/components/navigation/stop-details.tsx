import { View } from '@tamagui/core';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import { findPhoneNumber } from '@/lib/navigation/phone-number';
import { getStopName, getStopSubtitle, type PlannedStop } from '@/lib/route/planned-stop';
import { showToast } from '@/store/ui/use-toast';
import { IconButton } from '../ui/button';
import { Icon, IconBadge } from '../ui/icon';
import { Flag, Plus } from '../ui/icons';
import { Card } from '../ui/layout';
import { Text } from '../ui/text';
import { TONES, type Tone } from '../ui/tones';

interface StopNumberProps {
  /** Null for a place from "On the way". */
  number: number | null;
  tone?: Tone;
}

const BADGE_SIZE = 30;

export function StopNumber({ number, tone = 'primary' }: StopNumberProps): ReactNode {
  const { background, foreground } = TONES[tone];
  return (
    <View
      minWidth={BADGE_SIZE}
      minHeight={BADGE_SIZE}
      borderRadius="$pill"
      backgroundColor={`$${background}`}
      alignItems="center"
      justifyContent="center"
    >
      {number === null ? (
        <Icon icon={Plus} color={foreground} size={18} />
      ) : (
        <Text variant="badge" color={`$${foreground}`}>
          {number}
        </Text>
      )}
    </View>
  );
}

export function DestinationBadge(): ReactNode {
  return <IconBadge icon={Flag} size={BADGE_SIZE} />;
}

/** Opens the dialler with the phone number in `note`. Without one, it renders nothing. */
export function CallButton({ note }: { note: string }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const phoneNumber = findPhoneNumber(note);
  if (phoneNumber === null) return null;
  return (
    <IconButton
      icon={Phone}
      color="accent"
      label={t('navigation.stops.call')}
      onPress={() => sharing.openLink(`tel:${phoneNumber}`).catch(() => showToast(t('navigation.stops.callFailed')))}
    />
  );
}

export function StopCard({ stop, caption }: { stop: PlannedStop; caption?: string }): ReactNode {
  const subtitle = getStopSubtitle(stop);
  return (
    <Card testID="stop-note" backgroundColor="$accentSoft" flexDirection="row" alignItems="center" padding={10} gap={0}>
      <View flex={1} alignItems="flex-start">
        {caption !== undefined && (
          <Text variant="badge" color="$accent">
            {caption}
          </Text>
        )}
        <Text variant="subtitle" userSelect="text" maxWidth="100%">
          {getStopName(stop)}
        </Text>
        {subtitle !== '' && (
          <Text userSelect="text" maxWidth="100%">
            {subtitle}
          </Text>
        )}
      </View>
      <CallButton note={stop.note} />
    </Card>
  );
}
