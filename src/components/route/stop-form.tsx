import { formatDuration } from '@darbak/core/duration-text';
import { toPlainLine } from '@darbak/core/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isolatePhoneNumbers, MAX_STAY_MINUTES, parseStayMinutes, type StopDetails } from '@/lib/route/planned-stop';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';
import { Toggle } from '../ui/list';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';

const SUGGESTED_STAY_MINUTES = [5, 10, 30];

interface StopFormProps {
  details: StopDetails;
  hasOtherStops: boolean;
  onSave: (details: StopDetails, isStayForAll: boolean) => void;
}

export function StopForm({ details, hasOtherStops, onSave }: StopFormProps): ReactNode {
  const { t } = useTranslation();
  const [note, setNote] = useState(isolatePhoneNumbers(details.note));
  const [isStayForAll, setIsStayForAll] = useState(false);
  const [stayText, setStayText] = useState(details.stayMinutes > 0 ? String(details.stayMinutes) : '');
  const stayMinutes = parseStayMinutes(stayText);

  function saveDetails(): void {
    if (stayMinutes !== null) onSave({ note: toPlainLine(note), stayMinutes }, isStayForAll);
  }

  return (
    <>
      <TextField
        label={t('route.stops.note')}
        placeholder={t('route.stops.notePlaceholder')}
        value={note}
        onChangeText={setNote}
      />
      <TextField
        label={t('route.stops.stayField')}
        placeholder="0"
        value={stayText}
        error={stayMinutes === null ? t('route.stops.invalidStay', { max: MAX_STAY_MINUTES }) : undefined}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setStayText}
        onSubmitEditing={saveDetails}
      />
      <Row flexWrap="wrap" rowGap={0}>
        {SUGGESTED_STAY_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            tone="neutral"
            label={formatDuration(minutes * 60)}
            isSelected={minutes === stayMinutes}
            onPress={() => setStayText(String(minutes))}
          />
        ))}
      </Row>
      {hasOtherStops && (
        <Row>
          <Text flex={1}>{t('route.stops.stayForAll')}</Text>
          <Toggle label={t('route.stops.stayForAll')} isOn={isStayForAll} onChange={setIsStayForAll} />
        </Row>
      )}
      <Button label={t('common.save')} disabled={stayMinutes === null} onPress={saveDetails} />
    </>
  );
}
