import type { ComponentType } from 'react';
import { MapKeeper } from '@/features/bedMap/MapKeeper';
import { PushListener } from '@/features/push/PushListener';
import { PlaceKeeper } from '@/features/maintenance/queue/PlaceKeeper';
import { RequestSender } from '@/features/maintenance/queue/RequestSender';
import { unsentRequests } from '@/features/maintenance/queue/unsentRequests';
import type { KeptState } from '@/store';

/** The features' own slices, which are saved on the device. */
export const keptStates: KeptState[] = [unsentRequests];

/** Components that draw nothing and work for as long as someone is signed in. */
export const backgroundTasks: ComponentType[] = [
  PushListener,
  RequestSender,
  PlaceKeeper,
  MapKeeper,
];
