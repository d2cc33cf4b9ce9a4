import { MAX_NOTE_LENGTH, noteSchema, REPORT_TYPES, type ReportType } from '@darbak/core/api/reports';
import { countCharacters, toPlainLine } from '@darbak/core/text';
import { MINUTE_MS } from '@darbak/core/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useInterval } from '@/hooks/device/use-interval';
import { useColors } from '@/hooks/ui/use-colors';
import { useServices } from '@/hooks/use-services';
import type { ReportLocation } from '@/lib/reports/report-location';
import { useDevice } from '@/store/device/use-device';
import { getActiveTrip } from '@/store/navigation/use-navigation';
import { submitReport } from '@/store/reports/report-delivery';
import { clearExpiredReportNote, clearReportNote, setReportNote, useReportNote } from '@/store/reports/use-report-note';
import { dismissFailure, type FailureReason, type ReportFailure } from '@/store/reports/use-report-queue';
import { showToast } from '@/store/ui/use-toast';
import { Banner } from '../ui/banner';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { TONES } from '../ui/tones';
import { Touchable } from '../ui/touchable';
import { REPORT_APPEARANCE } from './report-appearance';
import { formatReportFailure } from './report-failure-banner';

interface ReportFormProps {
  getLocation: () => ReportLocation;
  /** False once the user has closed the form, which can happen while a report is being sent. */
  isOpen: () => boolean;
  hasNote: boolean;
  onDone: () => void;
}

/** Tapping a type sends the report, so that a driver needs only one tap here. */
export function ReportForm({ getLocation, isOpen, hasNote, onDone }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const colors = useColors();
  const noteText = useReportNote((state) => (hasNote ? state.note : ''));
  const [sendingType, setSendingType] = useState<ReportType | null>(null);
  const [failure, setFailure] = useState<FailureReason | null>(null);
  const note = noteSchema.safeParse(noteText);
  useInterval(() => clearExpiredReportNote(services.clock), MINUTE_MS);

  /** A failure that the form cannot show stays in the Map's banner, which a running trip covers. */
  function showFailure(reportFailure: ReportFailure): void {
    if (isOpen()) {
      dismissFailure(reportFailure.reportId);
      setFailure(reportFailure.reason);
      setSendingType(null);
    } else if (getActiveTrip()) {
      showToast(formatReportFailure(reportFailure));
    }
  }

  async function sendReport(type: ReportType): Promise<void> {
    setSendingType(type);
    const result = await submitReport(services, { ...getLocation(), type, note: note.data || undefined });
    if (typeof result !== 'string') return showFailure(result);

    clearReportNote(noteText);
    services.device.signalSuccess();
    if (result === 'queued') showToast(t(useDevice.getState().isOnline ? 'reports.delayed' : 'reports.queued'));
    else showToast(t(type === 'closure' ? `reports.closure.${result}` : 'reports.sent'));
    if (isOpen()) onDone();
  }

  return (
    <>
      {hasNote && (
        <TextField
          label={t('reports.note')}
          placeholder={t('reports.notePlaceholder')}
          hint={t('reports.noteCounter', { length: countCharacters(toPlainLine(noteText)), max: MAX_NOTE_LENGTH })}
          error={note.success ? undefined : t('reports.noteTooLong', { max: MAX_NOTE_LENGTH })}
          returnKeyType="done"
          value={noteText}
          onChangeText={(text) => setReportNote(services.clock, text)}
        />
      )}
      {failure && <Banner tone="danger" message={t(`reports.failures.${failure}`)} />}
      <Text variant="muted">{t('reports.tapToSend')}</Text>
      <Row gap={10}>
        {REPORT_TYPES.map((type) => {
          const { background, foreground } = TONES[REPORT_APPEARANCE[type].tone];
          return (
            <Touchable
              key={type}
              aria-label={t('reports.send', { type: t(`reports.types.${type}`) })}
              disabled={sendingType !== null || !note.success}
              flex={1}
              flexDirection="column"
              paddingVertical={18}
              borderRadius="$card"
              backgroundColor={`$${background}`}
              onPress={() => sendReport(type)}
            >
              {type === sendingType ? (
                <ActivityIndicator size="large" color={colors[foreground]} />
              ) : (
                <Icon icon={REPORT_APPEARANCE[type].icon} color={foreground} size={36} />
              )}
              <Text variant="subtitle" color={`$${foreground}`}>
                {t(`reports.types.${type}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}
