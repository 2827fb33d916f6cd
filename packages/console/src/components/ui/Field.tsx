import { useId, type ComponentProps, type ReactNode } from 'react';

import { errorText } from '../../provider/language/error-text';

interface FieldProps {
  label: string;
  hint?: string;
  /** A form rule's code, or an error. */
  error?: unknown;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

function Field(props: FieldProps & { control: (props: ControlProps) => ReactNode }): ReactNode {
  const { label, hint, error, control } = props;
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {control({ id, 'aria-invalid': Boolean(error), 'aria-describedby': `${id}-note` })}
      <p id={`${id}-note`} className={error ? 'field-error' : 'caption'} aria-live="polite">
        {error ? errorText(error) : hint}
      </p>
    </div>
  );
}

export function TextField(props: FieldProps & ComponentProps<'input'>): ReactNode {
  const { label, hint, error, ...input } = props;
  return <Field {...{ label, hint, error }} control={(own) => <input {...own} {...input} />} />;
}

export function SelectField(props: FieldProps & ComponentProps<'select'>): ReactNode {
  const { label, hint, error, ...select } = props;
  return <Field {...{ label, hint, error }} control={(own) => <select {...own} {...select} />} />;
}

/** A checkbox whose whole row can be pressed. */
export function CheckRow(props: FieldProps & ComponentProps<'input'>): ReactNode {
  const { label, hint, error, ...input } = props;
  return (
    <label className="check-row">
      <input type="checkbox" aria-invalid={Boolean(error)} {...input} />
      <span>
        {label}
        {hint && <span className="caption">{hint}</span>}
        {Boolean(error) && <span className="field-error">{errorText(error)}</span>}
      </span>
    </label>
  );
}
