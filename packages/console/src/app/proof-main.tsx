import { startPage } from './start-page';

import { QueryClientProvider } from '@tanstack/react-query';

import en from '../locales/proof/en.json';
import fr from '../locales/proof/fr.json';
import { ProofPage } from '../pages/proof/proof-page';
import { queryClient } from './query-client';

startPage(
  <QueryClientProvider client={queryClient}>
    <ProofPage />
  </QueryClientProvider>,
  [{ en, fr }],
);
