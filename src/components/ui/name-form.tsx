import { MAX_NAME_LENGTH } from '@darbak/core/route-alerts';
import { toPlainLine } from '@darbak/core/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Chip } from './chip';
import { Row } from './layout';
import { TextField } from './text-field';

interface NameFormProps {
  initialName: string;
  suggestions?: readonly string[];
  onSave: (name: string) => void;
}

export function NameForm({ initialName, suggestions, onSave }: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();

  function saveName(): void {
    const name = toPlainLine(text);
    if (name === '') setError(t('common.nameRequired'));
    else if (name.length > MAX_NAME_LENGTH) setError(t('common.nameTooLong', { max: MAX_NAME_LENGTH }));
    else onSave(name);
  }

  return (
    <>
      <TextField
        label={t('common.name')}
        value={text}
        error={error}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      {suggestions && (
        <Row flexWrap="wrap" rowGap={0}>
          {suggestions.map((name) => (
            <Chip key={name} label={name} tone="neutral" isSelected={name === text} onPress={() => setText(name)} />
          ))}
        </Row>
      )}
      <Button label={t('common.save')} onPress={saveName} />
    </>
  );
}
