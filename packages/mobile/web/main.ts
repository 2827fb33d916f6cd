import './no-eval';

import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../src/app/App';

const root = document.getElementById('root');
if (root) createRoot(root).render(createElement(App));
