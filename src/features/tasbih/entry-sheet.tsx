import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { useLocale } from '@/locales';

interface Props extends Pick<TextInputProps, 'inputMode'> {
  title: string;
  label: string;
  hint?: string;
  /** What was typed when the sheet last closed without saving. */
  draft?: string;
  /** Saves the text, or gives the reason why it cannot. */
  save: (text: string) => string | null;
  onClose: (draft: string) => void;
}

/** Asks for one line of text. */
export function EntrySheet({ title, draft = '', save, onClose, ...field }: Props): ReactElement {
  const t = useLocale();
  const [text, setText] = useState(draft);
  const [error, setError] = useState<string | null>(null);
  const edit = (typed: string): void => {
    setText(typed);
    setError(null);
  };
  const submit = (): void => {
    const refusal = save(text);
    if (refusal) setError(refusal);
    else onClose('');
  };
  return (
    <Sheet
      title={title}
      onClose={() => onClose(text)}
      footer={<Button label={t.common.save} onPress={submit} />}
    >
      <Field
        {...field}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={edit}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
