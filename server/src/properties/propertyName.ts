import { sql } from 'kysely';

/** For any row with a `property_id`. */
export const propertyName = sql<string>`(select name from properties where id = property_id)`;
