import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { FormStatus } from '@/hooks';
import { DiscardQuestion } from './sheets/Sheet';

export function LeaveGuard({ form }: { form: FormStatus }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.isChanged, ({ data: { action } }) =>
    form.isSaved() ? navigation.dispatch(action) : setLeaving(action),
  );
  return (
    <DiscardQuestion
      open={leaving !== undefined}
      onKeep={() => setLeaving(undefined)}
      onDiscard={() => {
        setLeaving(undefined);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
