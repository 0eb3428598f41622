import type { ImportProblem } from '@keepsake/core/desktop-import';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SettingsGroup, SettingsRow } from '../../components';
import { i18n } from '../../i18n';

const PAGE = 20;

export interface PathNote {
  path: string;
  message?: string;
}

export function noteOf({ path, code, detail }: ImportProblem): PathNote {
  return { path, message: i18n.t(code, { ns: 'importProblems', replace: { detail } }) };
}

export function PathList({
  title,
  notes,
}: {
  title: string;
  notes: PathNote[];
}): ReactElement | null {
  const { t } = useTranslation('import');
  const [shown, setShown] = useState(PAGE);
  if (notes.length === 0) return null;
  return (
    <>
      <SettingsGroup title={title}>
        {notes.slice(0, shown).map(({ path, message }, index) => (
          <SettingsRow
            key={index}
            title={path.slice(path.lastIndexOf('/') + 1)}
            description={[message, path].filter(Boolean).join('\n')}
          />
        ))}
      </SettingsGroup>
      {notes.length > shown && (
        <Button kind="link" label={t('showMore')} onPress={() => setShown(shown * 5)} />
      )}
    </>
  );
}
