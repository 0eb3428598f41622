import type { PhraseDraft } from '@keepsake/core';
import { wrongPositions } from '@keepsake/core/account/phrase';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { copyText } from '../../lib/account/copy';
import { useSubmit } from '../../lib/account/use-submit';
import { Button, ErrorBox, Notice, Screen, TextField } from '..';
import { verbatim } from './fields';
import { Intro } from './Intro';
import { SecretTiles } from './SecretTiles';
import { Steps } from './Steps';

interface Props {
  draft: PhraseDraft;
  finishLabel: string;
  onConfirmed(answers: string[]): Promise<void>;
  onBack(): void;
}

/** The last two of three steps: shows a new phrase, then asks for three of its words. */
export function PhrasePages({ draft, finishLabel, onConfirmed, onBack }: Props): ReactElement {
  const { t } = useTranslation('account');
  const fields = useRef<(ComponentRef<typeof TextInput> | null)[]>([]);
  const [confirming, setConfirming] = useState(false);
  const [answers, setAnswers] = useState(() => draft.asked.map(() => ''));
  const [wrong, setWrong] = useState<number[]>([]);
  const finish = useSubmit(async () => {
    const positions = wrongPositions(draft, answers);
    setWrong(positions);
    if (positions.length === 0) await onConfirmed(answers);
  });

  if (!confirming) {
    return (
      <Screen key="show" title={t('phrase.title')} onBack={onBack}>
        <Steps step={2} of={3} />
        <Intro>{t('phrase.intro')}</Intro>
        <SecretTiles numbered label={t('phrase.label')} values={draft.words} />
        <Notice icon="key-outline" message={t('phrase.warning')} />
        <Button label={t('phrase.written')} onPress={() => setConfirming(true)} />
        <Button
          kind="link"
          icon="copy-outline"
          label={t('phrase.copy')}
          onPress={() => void copyText(draft.words.join(' '))}
        />
      </Screen>
    );
  }

  function answer(index: number, text: string): void {
    setAnswers((old) => old.map((word, at) => (at === index ? text : word)));
    setWrong((old) => old.filter((position) => position !== draft.asked[index]));
  }

  function next(index: number): void {
    if (index + 1 < draft.asked.length) fields.current[index + 1]?.focus();
    else finish.submit();
  }

  return (
    <Screen key="confirm" title={t('phrase.confirmTitle')} onBack={() => setConfirming(false)}>
      <Steps step={3} of={3} />
      <Intro>{t('phrase.confirmIntro')}</Intro>
      {draft.asked.map((position, index) => (
        <TextField
          {...verbatim}
          mono
          key={position}
          ref={(field) => void (fields.current[index] = field)}
          autoFocus={index === 0}
          label={t('phrase.word', { position })}
          value={answers[index]}
          error={wrong.includes(position) ? t('phrase.wrongWord', { position }) : null}
          onChangeText={(text) => answer(index, text)}
          onSubmitEditing={() => next(index)}
        />
      ))}
      <ErrorBox error={finish.error} />
      <Button label={finishLabel} busy={finish.busy} onPress={finish.submit} />
      <Button kind="link" label={t('phrase.lookAgain')} onPress={() => setConfirming(false)} />
    </Screen>
  );
}
