import { startPage } from './start-page';

import { QueryClientProvider } from '@tanstack/react-query';

import { useHash } from '../hooks/platform/useHash';
import en from '../locales/guest/en.json';
import fr from '../locales/guest/fr.json';
import { AnswerPage } from '../pages/guest/answer-page';
import { NewAskPage } from '../pages/guest/new-ask-page';
import { NoCodePage } from '../pages/guest/no-code-page';
import { ASK_HASH } from '../provider/ask/guest-ask';
import { readScannedCode } from '../provider/scanner/scanned-code';
import { queryClient } from './query-client';

function GuestPages() {
  const hash = useHash();
  if (hash.startsWith(ASK_HASH))
    return <AnswerPage key={hash} askId={hash.slice(ASK_HASH.length)} />;
  const code = readScannedCode(hash);
  return code?.via === 'my_qr' ? <NewAskPage key={hash} code={code} /> : <NoCodePage />;
}

startPage(
  <QueryClientProvider client={queryClient}>
    <GuestPages />
  </QueryClientProvider>,
  [{ en, fr }],
);
