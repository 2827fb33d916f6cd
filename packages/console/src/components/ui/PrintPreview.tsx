import '../../styles/paper.css';

import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface PrintPreviewProps {
  title: string;
  note: string;
  onClose: () => void;
  /** One element of class `sheet` for each page. */
  children: ReactNode;
}

/** Shows sheets as they will print. While it is open, they are all that the browser prints. */
export function PrintPreview({ title, note, onClose, children }: PrintPreviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title} size="wide" onClose={onClose}>
      <div className="spread">
        <p className="muted">{note}</p>
        <Button variant="primary" icon={Printer} data-autofocus onClick={() => print()}>
          {t('common.print')}
        </Button>
      </div>
      <div className="paper preview">{children}</div>
      {createPortal(<div className="paper printout">{children}</div>, document.body)}
    </Dialog>
  );
}
