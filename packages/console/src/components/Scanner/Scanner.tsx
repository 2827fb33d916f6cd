import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readScannedCode, type ScannedCode } from '../../provider/scanner/scanned-code';
import { standIns } from '../StandIns/stand-ins';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { CameraView } from './CameraView';

/** Takes a guest's code from the camera, or as text that is typed or pasted. */
export function Scanner({ onCode }: { onCode: (code: ScannedCode) => void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const take = (text: string) => {
    const code = readScannedCode(text);
    setRefused(!code);
    if (code) onCode(code);
  };
  return (
    <>
      <p className="muted">{t('scan.how')}</p>
      <CameraView onText={take} />
      {standIns.Scan && <standIns.Scan onText={take} />}
      <form
        className="inline-form"
        onSubmit={(event) => {
          event.preventDefault();
          take(typed);
          event.currentTarget.querySelector('input')?.select();
        }}
      >
        <TextField
          label={t('scan.typed')}
          error={refused && 'not_our_code'}
          data-autofocus={matchMedia('(pointer: fine)').matches || undefined}
          autoComplete="off"
          autoCapitalize="none"
          spellCheck={false}
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
        <Button type="submit">{t('ask.send')}</Button>
      </form>
    </>
  );
}
