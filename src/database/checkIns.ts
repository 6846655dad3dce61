import { CheckInSchema, type CheckIn } from '../domain/schemas';
import { defineTable } from './table';

export const checkInsTable = defineTable<CheckIn>({ name: 'checkIns', schema: CheckInSchema });
