import { isolateCode, isolateName, type WorkerRow } from '@housing/domain';
import type { ReactElement } from 'react';
import { ListCard } from '@/components';
import { placeText } from '@/features/workers/components/workerTexts';
import { t } from '@/i18n';
import type { Ticks } from '../hooks/useTicks';

interface PersonCardProps {
  worker: WorkerRow;
  ticks: Ticks;
  onGiveBed: () => void;
}

export function PersonCard({ worker, ticks, onGiveBed }: PersonCardProps): ReactElement {
  const { id, name, crew, bed, idLastFour } = worker;
  const subtitle = [isolateCode(`••${idLastFour}`), crew && isolateName(crew)]
    .filter(Boolean)
    .join(' · ');
  return bed ? (
    <ListCard
      title={name}
      subtitle={subtitle}
      pill={{ label: placeText(bed), tone: 'neutral' }}
      checked={ticks.has(id)}
      onToggle={() => ticks.toggle(id)}
    />
  ) : (
    <ListCard
      title={name}
      subtitle={subtitle}
      pill={{ label: t('occupancy.giveBed'), tone: 'brand', icon: 'bed-outline' }}
      onPress={onGiveBed}
    />
  );
}
