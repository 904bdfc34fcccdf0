import type { Id, MessageCode } from '@housing/domain';
import type { Audience, NewNotice } from '../notices/notify';

interface PlacedFault {
  requestId: Id;
  category: string;
  propertyName: string;
  roomLabel: string | null;
}

export function faultNotice(
  kind: MessageCode,
  to: Audience,
  { requestId, category, propertyName, roomLabel }: PlacedFault,
): NewNotice {
  const place = roomLabel === null ? 'shared' : 'room';
  const values = { category, place, property: propertyName, room: roomLabel ?? '' };
  return { to, kind, values, target: { type: 'request', id: requestId } };
}
