import type { Place } from '@darbak/core/api/search';
import { keyBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeTripEnds } from '@/store/route/use-trip-draft';
import { Chip } from '../ui/chip';
import { ChoiceSheet } from '../ui/choice-sheet';
import { Plane } from '../ui/icons';

/** The chosen terminal keeps the list of terminals, so that the choice can be changed. */
export function TerminalChip({ destination: { providerId, terminals } }: { destination: Place }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!terminals) return null;
  const terminalsById = keyBy(terminals, (terminal) => terminal.providerId);
  const name = terminalsById[providerId]?.name;
  return (
    <>
      <Chip
        tone="accent"
        icon={Plane}
        label={name ?? t('route.chooseTerminal')}
        accessibilityLabel={name && t('route.changeTerminal', { name })}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        title={t('route.chooseTerminal')}
        values={Object.keys(terminalsById)}
        selected={providerId}
        getLabel={(id) => terminalsById[id].name}
        onSelect={(id) => changeTripEnds({ destination: { ...terminalsById[id], terminals } })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
