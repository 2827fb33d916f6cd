import { useNavigation, type NavigationProp } from '@react-navigation/native';

import { today } from '../../provider/clock/clock';
import type { DocumentDraft } from '../../provider/documents/types';
import type { RootRoutes } from '../navigation/routes';
import { useDocuments } from './useDocuments';

/** Stores what Document Setup gathered, then leaves it: for Profile Edit after a first document. */
export function useFinishSetup(): (draft: DocumentDraft) => Promise<void> {
  const { documents, add } = useDocuments();
  const root = useNavigation().getParent<NavigationProp<RootRoutes>>();
  return async (draft) => {
    const setup = root.getState().routes.find((route) => route.name === 'Setup');
    const { adding = false } = (setup?.params as RootRoutes['Setup']) ?? {};
    await add(draft, { replacePrimary: !adding, today: today() });
    if (documents.length > 0) return root.goBack();
    root.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Profile' }] });
  };
}
