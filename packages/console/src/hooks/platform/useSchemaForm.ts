import { fieldErrors } from '@identity-check/common';
import { useState, type FormEvent } from 'react';
import type * as z from 'zod';

export interface SchemaForm {
  /** For the `<form>`. */
  props: {
    noValidate: true;
    onSubmit: (event: FormEvent<HTMLFormElement>) => void;
    onInput: (event: FormEvent<HTMLFormElement>) => void;
  };
  /** For the control called `name`. */
  field(name: string): { name: string; error: string | undefined };
}

/** Checks a form's named controls against `schema`, and moves the focus to the first at fault. */
export function useSchemaForm<T>(schema: z.ZodType<T>, onValid: (values: T) => void): SchemaForm {
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  return {
    props: {
      noValidate: true,
      onSubmit(event) {
        event.preventDefault();
        const form = event.currentTarget;
        const parsed = schema.safeParse(Object.fromEntries(new FormData(form)));
        const found = parsed.success ? {} : fieldErrors(parsed.error);
        setErrors(found);
        if (parsed.success) return onValid(parsed.data);
        const controls = [...form.querySelectorAll<HTMLInputElement>('[name]')];
        controls.find((control) => control.name in found)?.focus();
      },
      onInput({ target }) {
        const { name } = target as HTMLInputElement;
        if (errors[name]) setErrors({ ...errors, [name]: undefined });
      },
    },
    field: (name) => ({ name, error: errors[name] }),
  };
}
