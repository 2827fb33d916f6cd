import type { ReactNode } from 'react';

import { Brand } from './Brand';
import { LanguageButton } from './LanguageButton';

interface CardPageProps {
  title: string;
  intro?: string;
  children: ReactNode;
}

/** A whole page of one centred card, under the product's name and the language button. */
export function CardPage({ title, intro, children }: CardPageProps): ReactNode {
  return (
    <div className="card-page">
      <header>
        <Brand />
        <LanguageButton />
      </header>
      <main className="card stack">
        <div className="stack tight">
          <h1>{title}</h1>
          {intro && <p className="muted">{intro}</p>}
        </div>
        {children}
      </main>
    </div>
  );
}
