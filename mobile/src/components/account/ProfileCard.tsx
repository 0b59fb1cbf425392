import { zodResolver } from '@hookform/resolvers/zod';
import { userChangesSchema } from '@warranty-garage/domain/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useMe, useUpdateMe } from '@/hooks/useMe';
import { t } from '@/i18n';

import { Button } from '@/components/ui/Button';
import { submitWith } from '@/components/ui/form/submit';
import { TextField } from '@/components/ui/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';

const words = t.account.profile;

function NameForm({ name, onDone }: { name: string; onDone: () => void }) {
  const update = useUpdateMe();
  const form = useForm({ resolver: zodResolver(userChangesSchema), defaultValues: { name } });
  const { errors, isSubmitting } = form.formState;
  const save = submitWith(form, (changes) => update.mutateAsync(changes).then(onDone));
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={words.name}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => void save()}
      />
      {errors.root && <Notice tone="bad" message={errors.root.message} />}
      <Button label={t.common.save} busy={isSubmitting} onPress={save} />
    </>
  );
}

export function ProfileCard() {
  const { name, email } = useMe();
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);
  const edit = <IconButton plain icon="edit" tone="accent" label={words.changeName} onPress={() => setEditing(true)} />;
  return (
    <>
      <ListCard icon="person" title={name} subtitle={email} trailing={edit} />
      <Sheet visible={editing} title={words.changeName} onClose={close}>
        <NameForm name={name} onDone={close} />
      </Sheet>
    </>
  );
}
