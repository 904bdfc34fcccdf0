import type { Id, Presence } from '@housing/domain';
import type { ReactElement } from 'react';
import { Card, Figures, Grid } from '@/components';
import { statusPill } from '@/features/workers/components/workerTexts';
import { useUser } from '@/hooks';
import { go } from '@/navigation/go';
import { PRESENCES } from './presence';

interface PresenceTilesProps {
  presence: Presence;
  property: { id: Id; name: string } | undefined;
}

/** Each count opens the people behind it: a manager's list of workers, or the staff's desk. */
export function PresenceTiles({ presence, property }: PresenceTilesProps): ReactElement {
  const isStaff = useUser().role === 'staff';
  return (
    <Grid columns={PRESENCES.length}>
      {PRESENCES.map((status) => {
        const { label, tone } = statusPill(status);
        return (
          <Card
            key={status}
            tone={tone}
            padding="sm"
            onPress={() =>
              isStaff
                ? go.to('CheckInDesk', { search: property?.name })
                : go.to('Workers', { status, propertyId: property?.id })
            }
          >
            <Figures figures={[{ label, value: presence[status], ink: tone }]} />
          </Card>
        );
      })}
    </Grid>
  );
}
