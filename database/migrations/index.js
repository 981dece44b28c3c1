// The migration at index n upgrades the schema to version n + 1. Never edit a released migration.
import { INITIAL_SCHEMA } from './001-initialSchema';

export const MIGRATIONS = [INITIAL_SCHEMA];
