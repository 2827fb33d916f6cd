import {
  hasReachedAge,
  localDay,
  MINUTE_MS,
  type Address,
  type IdentityRecord,
} from '@identity-check/common';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../hooks/language/useFormats';
import { useNow } from '../../hooks/platform/useNow';
import { numericDate } from '../../provider/language/formats';
import { fullName } from '../../provider/record/names';
import { Badge } from '../ui/Badge';
import { Fact } from './Fact';

const ADULT_AGE = 18;

const Copyable = ({ label, value }: { label: string; value: string }) => (
  <Fact label={label} value={value} copy={value} />
);

function Section(props: { title: string; declared?: boolean; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <div className="stack tight">
      <div className="facts-head">
        <h3>{props.title}</h3>
        {props.declared && <span className="caption">{t('record.selfDeclared')}</span>}
      </div>
      <dl className="facts">{props.children}</dl>
    </div>
  );
}

function DocumentFacts({ record }: { record: IdentityRecord }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = localDay(useNow(MINUTE_MS));
  const { birthDate, nationality, sex, documentValid } = record;
  return (
    <Section title={t('record.fromDocument')}>
      <Copyable label={t('fields.surname')} value={record.surname} />
      <Copyable label={t('fields.givenNames')} value={record.givenNames} />
      {birthDate && (
        <Fact
          label={t('fields.birthDate')}
          value={formats.calendarDate(birthDate)}
          copy={numericDate(birthDate)}
        >
          {!hasReachedAge(birthDate, ADULT_AGE, today) && (
            <Badge tone="warning">{t('record.minor')}</Badge>
          )}
        </Fact>
      )}
      {nationality && (
        <Copyable label={t('fields.nationality')} value={formats.nationality(nationality)} />
      )}
      {sex && <Copyable label={t('fields.sex')} value={t(`record.sexes.${sex}`)} />}
      {documentValid !== undefined && (
        <Fact
          label={t('fields.documentValid')}
          value={t(documentValid ? 'record.inDate' : 'record.outOfDate')}
        />
      )}
    </Section>
  );
}

function AddressFacts({ address }: { address: Address }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Section title={t('fields.address')} declared>
      <Copyable label={t('record.street')} value={address.addressLine} />
      {address.postcode && <Copyable label={t('record.postcode')} value={address.postcode} />}
      <Copyable label={t('record.city')} value={address.city} />
      <Copyable label={t('record.country')} value={formats.country(address.country)} />
    </Section>
  );
}

function ChildFacts({ list }: { list: NonNullable<IdentityRecord['children']> }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Section title={t('fields.children')} declared>
      {list.map((child, index) => (
        <Fragment key={index}>
          <Copyable label={t('record.child', { number: index + 1 })} value={fullName(child)} />
          <Fact
            label={t('record.childBirth', { number: index + 1 })}
            value={formats.calendarDate(child.birthDate)}
            copy={numericDate(child.birthDate)}
          >
            {child.nationality && <Badge>{formats.nationality(child.nationality)}</Badge>}
          </Fact>
        </Fragment>
      ))}
    </Section>
  );
}

/** Every field of a record, grouped by who vouches for it. */
export function RecordFacts({ record }: { record: IdentityRecord }): ReactNode {
  return (
    <>
      <DocumentFacts record={record} />
      {record.address && <AddressFacts address={record.address} />}
      {!!record.children?.length && <ChildFacts list={record.children} />}
    </>
  );
}
