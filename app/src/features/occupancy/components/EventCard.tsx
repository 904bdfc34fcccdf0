import { type CheckEvent, isolateCode } from '@housing/domain';
import type { ReactElement } from 'react';
import { ListCard } from '@/components';
import { useUser } from '@/hooks';
import { format, t } from '@/i18n';
import { go } from '@/navigation/go';

interface EventCardProps {
  event: CheckEvent;
  showsProperty: boolean;
}

export function EventCard({ event, showsProperty }: EventCardProps): ReactElement {
  const isStaff = useUser().role === 'staff';
  const { type, source, crew } = event;
  const tone = type === 'in' ? 'good' : 'violet';
  return (
    <ListCard
      icon={type === 'in' ? 'log-in-outline' : 'log-out-outline'}
      tone={tone}
      title={event.workerName}
      subtitle={`${format.instant(event.at)} · ${isolateCode(`••${event.idLastFour}`)}`}
      pill={{ label: t(`occupancy.event.${type}`), tone }}
      facts={[
        source !== 'desk' && {
          icon: 'information-circle-outline',
          text: t(`occupancy.source.${source}`),
        },
        showsProperty && { icon: 'business-outline', text: event.propertyName },
        isStaff && { icon: 'briefcase-outline', text: event.companyName },
        !isStaff && crew !== null && { icon: 'people-outline', text: crew },
      ]}
      onPress={isStaff ? undefined : () => go.to('WorkerDetail', { id: event.workerId })}
    />
  );
}
