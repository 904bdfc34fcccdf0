import { checkInput } from '@housing/domain';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { language, t } from '@/i18n';
import type { Failure, Outcome } from '@/services/failure';

/** What a screen or a sheet needs to know of the form inside it. */
export interface FormStatus {
  isSaving: boolean;
  /** What went wrong that no field shows. */
  message: string | undefined;
  isChanged: boolean;
  /** True from a successful save to the next edit, without waiting for a render. */
  isSaved: () => boolean;
}

export interface CallForm<Values extends FieldValues> extends UseFormReturn<Values>, FormStatus {
  submit: () => Promise<void>;
  /** The fields on screen add their names, so that no error is left without a place. */
  shownFields: Set<string>;
}

interface CallFormOptions<Values extends FieldValues, Checked, Reply> {
  schema: z.ZodType<Checked, Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  /** Gets the values as typed, which is what calls take, and as the schema reads them. */
  send: (values: Values, checked: Checked) => Promise<Outcome<Reply>>;
  onSaved?: (reply: Reply, checked: Checked) => void;
  onFailed?: (failure: Failure) => void;
}

/** A form checked by the server's own schema, with the server's refusals beside the fields. */
export function useCallForm<Values extends FieldValues, Checked, Reply>({
  schema,
  defaults,
  send,
  onSaved,
  onFailed,
}: CallFormOptions<Values, Checked, Reply>): CallForm<Values> {
  const form = useForm<Values>({ defaultValues: defaults });
  const [shownFields] = useState(() => new Set<string>());
  const [isSaving, setIsSaving] = useState(false);
  const [message, setMessage] = useState<string>();
  const isSending = useRef(false);
  const savedValues = useRef<string>(undefined);

  function showErrors(fields: Record<string, string>): void {
    const errors = Object.entries(fields);
    const shown = [...shownFields].filter((name) => name in fields);
    shown.forEach((name, index) =>
      form.setError(name as Path<Values>, { message: fields[name] }, { shouldFocus: index === 0 }),
    );
    setMessage(errors.find(([name]) => !shownFields.has(name))?.[1]);
  }

  async function save(values: Values, checked: Checked): Promise<void> {
    const outcome = await send(values, checked);
    if (!outcome.failure) {
      savedValues.current = JSON.stringify(values);
      return onSaved?.(outcome.data, checked);
    }
    const { failure } = outcome;
    const fields = failure.kind === 'refused' ? (failure.problem.fields ?? {}) : {};
    if (Object.keys(fields).length > 0) showErrors(fields);
    else setMessage(failure.message);
    onFailed?.(failure);
  }

  async function submit(): Promise<void> {
    if (isSending.current) return;
    form.clearErrors();
    setMessage(undefined);
    const values = form.getValues();
    const checked = checkInput(schema, values, language);
    if (checked.fields) return showErrors(checked.fields);
    isSending.current = true;
    setIsSaving(true);
    await save(values, checked.value).finally(() => {
      isSending.current = false;
      setIsSaving(false);
    });
  }

  const { isDirty, errors } = form.formState;
  const hasSeveralErrors = Object.keys(errors).length > 1;
  return {
    ...form,
    submit,
    shownFields,
    isSaving,
    message: message ?? (hasSeveralErrors ? t('common.checkFields') : undefined),
    isChanged: isDirty,
    isSaved: () => savedValues.current === JSON.stringify(form.getValues()),
  };
}
