import type { RequestRow } from '@housing/domain';
import type { ComponentProps, ReactElement } from 'react';
import { ListCard, Text } from '@/components';
import { Countdown, type Deadline } from './Countdown';
import { categoryLooks, faultName } from './faultLooks';

type Fault = Deadline &
  Pick<RequestRow, 'category' | 'roomLabel' | 'propertyName' | 'description' | 'overdue'>;

type CardProps = Pick<
  ComponentProps<typeof ListCard>,
  'pill' | 'facts' | 'checked' | 'onToggle' | 'onPress' | 'children'
>;

/** A request or a job, in a list. */
export function FaultCard({
  fault,
  children,
  ...card
}: CardProps & { fault: Fault }): ReactElement {
  return (
    <ListCard
      {...card}
      {...categoryLooks[fault.category]}
      title={faultName(fault)}
      subtitle={fault.propertyName}
      badge={<Countdown dueAt={fault.dueAt} resolvedAt={fault.resolvedAt} />}
      needsAction={fault.overdue}
    >
      {fault.description ? (
        <Text variant="detail" lines={2}>
          {fault.description}
        </Text>
      ) : null}
      {children}
    </ListCard>
  );
}
