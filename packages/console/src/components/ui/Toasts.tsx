import { CircleAlert, CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { useToast } from '../../hooks/platform/useToast';

export function Toasts(): ReactNode {
  const toast = useToast();
  return (
    <div className="toasts" aria-live="polite">
      {toast && (
        <p className={`toast ${toast.tone}`}>
          {toast.tone === 'danger' ? <CircleAlert /> : <CircleCheck />}
          {toast.text}
        </p>
      )}
    </div>
  );
}
