import type { ReactNode } from 'react';

interface SectionPageProps {
  title: string;
  intro?: string;
  /** The page's main button. */
  action?: ReactNode;
  children: ReactNode;
}

/** A tab's page: one column of cards under a title. */
export function SectionPage({ title, intro, action, children }: SectionPageProps): ReactNode {
  return (
    <div className="section-page stack">
      <div className="spread">
        <div className="stack tight">
          <h1>{title}</h1>
          {intro && <p className="muted">{intro}</p>}
        </div>
        {action}
      </div>
      {children}
    </div>
  );
}
