import { isolateCode, type Address } from '@housing/domain';
import { useState, type ReactElement } from 'react';
import { Chips, Column, TextField } from '@/components';
import type { CallForm } from '@/hooks';
import { t } from '@/i18n';

export function addressText({
  phone,
  email,
}: {
  phone?: string | null;
  email?: string | null;
}): string {
  return isolateCode(phone ?? email ?? '');
}

interface AddressFieldProps<Values extends Address> {
  form: CallForm<Values>;
  hint?: string;
  /** The user's own address, which the device may fill in. */
  isOwn?: boolean;
}

/** A mobile number or an e-mail address: the form holds exactly one of the two. */
export function AddressField<Values extends Address>({
  hint,
  isOwn,
  ...props
}: AddressFieldProps<Values>): ReactElement {
  const form = props.form as unknown as CallForm<Address>;
  const [kind, setKind] = useState<keyof Address>('phone');
  const choose = (chosen: keyof Address): void => {
    if (chosen === kind) return;
    form.unregister(kind);
    form.setValue(chosen, '');
    setKind(chosen);
  };
  return (
    <Column gap="sm">
      <Chips
        label={t('accounts.addressKind')}
        value={kind}
        onChange={choose}
        options={[
          { value: 'phone', label: t('accounts.byPhone'), icon: 'phone-portrait-outline' },
          { value: 'email', label: t('accounts.byEmail'), icon: 'mail-outline' },
        ]}
      />
      <TextField
        key={kind}
        form={form}
        name={kind}
        kind={kind}
        label={t(`accounts.${kind}`)}
        hint={hint}
        autoComplete={isOwn ? ({ phone: 'tel', email: 'email' } as const)[kind] : 'off'}
        submits
      />
    </Column>
  );
}
