import type { BedStatus } from '@housing/domain';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components';
import { radius, solidFills, stylesBySize, tintFills, type Tone } from '@/theme';

/** Each status has its own sign, so that colour never carries it alone. */
export const bedLooks: Record<BedStatus, { icon: IconName; tone: Tone }> = {
  free: { icon: 'add', tone: 'good' },
  notArrived: { icon: 'time-outline', tone: 'brand' },
  occupied: { icon: 'person', tone: 'brand' },
  onLeave: { icon: 'airplane', tone: 'violet' },
  booked: { icon: 'bookmark-outline', tone: 'info' },
  held: { icon: 'hourglass-outline', tone: 'caution' },
  outOfService: { icon: 'ban', tone: 'neutral' },
};

export function BedMark({ status, size }: { status: BedStatus; size: number }): ReactElement {
  const { icon, tone } = bedLooks[status];
  const isSolid = status === 'occupied';
  return (
    <Icon
      name={icon}
      size={Math.round(size * 0.6)}
      ink={isSolid ? 'white' : tone}
      style={[shapes(size), (isSolid ? solidFills : tintFills)[tone]]}
    />
  );
}

const shapes = stylesBySize((size) => ({
  width: size,
  lineHeight: size,
  textAlign: 'center',
  borderRadius: radius.badge,
  overflow: 'hidden',
}));
