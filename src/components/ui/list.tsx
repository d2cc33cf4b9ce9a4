import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, type ReactNode } from 'react';
import { Switch } from 'react-native';
import { useColors } from '@/hooks/ui/use-colors';
import { TextButton } from './button';
import { Icon, IconBadge } from './icon';
import { ChevronLeft } from './icons';
import { Card, Divider, Row } from './layout';
import { Text } from './text';
import type { Tone } from './tones';
import { Touchable, type Action } from './touchable';

export interface RowContentProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  tone?: Tone;
}

interface ToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SectionTitle({ title, action }: { title: string; action?: Action }): ReactNode {
  return (
    <Row justifyContent="space-between" paddingHorizontal={4} marginTop={action ? 0 : 8}>
      <Text role="heading" variant="label" color="$textMuted">
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </Row>
  );
}

/** A card of rows with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card paddingVertical={2} gap={0}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function RowContent({ icon, title, subtitle, tone }: RowContentProps): ReactNode {
  return (
    <Row flex={1} gap={12} paddingVertical={10}>
      <IconBadge icon={icon} tone={tone} />
      <View flex={1} alignItems="flex-start">
        <Text variant="label" color={tone === 'danger' ? '$danger' : '$text'} numberOfLines={2} maxWidth="100%">
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
    </Row>
  );
}

export function LinkRow({
  value,
  onPress,
  ...content
}: RowContentProps & { value?: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <RowContent {...content} />
      {value !== undefined && <Text variant="muted">{value}</Text>}
      <Icon icon={ChevronLeft} color="textMuted" size={18} />
    </Touchable>
  );
}

export function Toggle({ label, isOn, onChange }: ToggleProps & { label: string }): ReactNode {
  const { accent, onBanner, switchOff } = useColors();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ true: accent, false: switchOff }}
      thumbColor={onBanner}
      hitSlop={10}
    />
  );
}

export function ToggleRow({ isOn, onChange, ...content }: RowContentProps & ToggleProps): ReactNode {
  return (
    <Row>
      <RowContent {...content} />
      <Toggle label={content.title} isOn={isOn} onChange={onChange} />
    </Row>
  );
}
