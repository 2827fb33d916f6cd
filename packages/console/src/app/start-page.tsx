import './no-eval';
import '@fontsource-variable/inter/wght.css';
import '../styles/base.css';
import '../styles/kit.css';

import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { Toasts } from '../components/ui/Toasts';
import { startLanguage, type Catalogue } from '../provider/language/language';
import { startTheme } from '../provider/storage/theme';

/** Shows a page with the kit's styles, the shared catalogue and the page's own. Import it first. */
export function startPage(page: ReactNode, catalogues: Catalogue[]): void {
  startLanguage(catalogues);
  startTheme();
  createRoot(document.getElementById('root') as HTMLElement).render(
    <StrictMode>
      {page}
      <Toasts />
    </StrictMode>,
  );
}
