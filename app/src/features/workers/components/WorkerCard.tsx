import { isolateCode, type WorkerRow } from '@housing/domain';
import type { ReactElement } from 'react';
import { ListCard } from '@/components';
import type { Selection } from '@/hooks';
import { go } from '@/navigation/go';
import { fieldText, placeText, statusPill } from './workerTexts';

interface WorkerCardProps {
  worker: WorkerRow;
  /** Given, a checkbox takes the place of the initial. */
  selection?: Selection;
  showsProperty: boolean;
}

export function WorkerCard({ worker, selection, showsProperty }: WorkerCardProps): ReactElement {
  const { id, name, bed, crew, status } = worker;
  const idEnding = isolateCode(`••${worker.idLastFour}`);
  return (
    <ListCard
      title={name}
      subtitle={`${fieldText('nationality', worker.nationality)} · ${idEnding}`}
      initial={selection ? undefined : name}
      pill={statusPill(status)}
      facts={[
        bed && { icon: 'bed-outline', text: placeText(bed) },
        crew !== null && { icon: 'people-outline', text: crew },
        bed && showsProperty && { icon: 'business-outline', text: bed.propertyName },
      ]}
      onPress={() => go.to('WorkerDetail', { id })}
      checked={selection?.has(id)}
      onToggle={selection && (() => selection.toggle(id))}
    />
  );
}
