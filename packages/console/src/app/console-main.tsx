import { startPage } from './start-page';
import '../styles/desk.css';
import '../styles/reception.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { Fragment } from 'react';

import { standIns } from '../components/StandIns/stand-ins';
import en from '../locales/desk/en.json';
import fr from '../locales/desk/fr.json';
import { ConsolePages } from './ConsolePages';
import { queryClient } from './query-client';

const { Entrance = Fragment } = standIns;

startPage(
  <QueryClientProvider client={queryClient}>
    <Entrance>
      <ConsolePages />
    </Entrance>
  </QueryClientProvider>,
  [{ en, fr }, ...standIns.catalogues],
);
