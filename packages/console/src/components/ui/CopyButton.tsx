import { Check, Copy } from 'lucide-react';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '../../hooks/platform/useToast';
import { IconButton } from './Button';

const TICK_MS = 2000;

/** Copies `text`. `what` names it for screen readers. */
export function CopyButton({ what, text }: { what: string; text: string }): ReactNode {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(false);
  useEffect(() => {
    if (!copied) return;
    const timer = setTimeout(() => setCopied(false), TICK_MS);
    return () => clearTimeout(timer);
  }, [copied]);
  const copy = () =>
    navigator.clipboard.writeText(text).then(
      () => setCopied(true),
      () => showError('copy_refused'),
    );
  return (
    <>
      <IconButton icon={copied ? Check : Copy} label={t('common.copy', { what })} onClick={copy} />
      <span className="visually-hidden" aria-live="polite">
        {copied && t('common.copied')}
      </span>
    </>
  );
}
