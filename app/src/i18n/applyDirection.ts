import { alignDirection } from './layoutDirection';

alignDirection();
