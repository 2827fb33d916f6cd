import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CLAIMS, type ClaimName, type Claims } from '@identity-check/common/proof';

import { useScreens } from '../../hooks/navigation/routes';
import { useClaimWords } from '../../hooks/proof/useClaimWords';
import { Group } from '../ui/Group';
import { Row, SwitchRow } from '../ui/Row';

interface Props {
  /** Everything that the traveller could claim. */
  possible: Claims;
  chosen: ClaimName[];
  onChange: (chosen: ClaimName[]) => void;
}

/** A switch for each claim, with the value that it would reveal. */
export function ClaimPicker({ possible, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens();
  const words = useClaimWords(possible);
  return (
    <Group>
      {CLAIMS.map((claim) => {
        const { label, value } = words[claim];
        return value === undefined ? (
          <Row
            key={claim}
            title={label}
            detail={t('consent.editProfile')}
            onPress={() => screens.navigate('Profile')}
          />
        ) : (
          <SwitchRow
            key={claim}
            title={label}
            detail={value}
            on={chosen.includes(claim)}
            onChange={(on) =>
              onChange(on ? [...chosen, claim] : chosen.filter((other) => other !== claim))
            }
          />
        );
      })}
    </Group>
  );
}
