import type { ComponentType } from 'react';
import { PushListener } from '@/features/push/PushListener';
import type { KeptState } from '@/store';

/** The features' own slices, which are saved on the device. */
export const keptStates: KeptState[] = [];

/** Components that draw nothing and work for as long as someone is signed in. */
export const backgroundTasks: ComponentType[] = [PushListener];
