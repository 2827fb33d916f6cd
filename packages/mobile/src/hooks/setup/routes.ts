import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Level } from '@identity-check/common';
import type { MrzKind } from '@identity-check/common/mrz';

import type { Picture } from '../../provider/documents/types';
import type { ReviewedReading } from '../../provider/mrz/review-form';
import type { CapturedPage } from '../../provider/mrz/types';

/** The steps of Document Setup. What they pass on is in memory only, until the last one saves it. */
export type SetupRoutes = {
  SetupChoice: undefined;
  SetupCamera: { kind: MrzKind; level: Level };
  SetupTyped: undefined;
  SetupReview: CapturedPage & { level: Level };
  SetupSelfie: { reviewed: ReviewedReading; photo: Picture | null };
  SetupChip: CapturedPage;
};

/** The props of one step's page. */
export type SetupStep<Name extends keyof SetupRoutes> = NativeStackScreenProps<SetupRoutes, Name>;
