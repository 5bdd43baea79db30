import * as v from 'valibot';
import { defineOperation, noOutput } from '../data/operation';
import { idSchema, requestIdSchema } from '../values/text';
import { lessorDetailsSchema, propertyDetailsSchema, unitDetailsSchema } from './records';
import { newUnitsSchema } from './unitLabels';

export const createProperty = defineOperation({
  name: 'createProperty',
  access: 'manager',
  input: v.object({ requestId: requestIdSchema, ...propertyDetailsSchema.entries, units: newUnitsSchema }),
  output: v.object({ propertyId: idSchema }),
});

export const updateProperty = defineOperation({
  name: 'updateProperty',
  access: 'manager',
  input: v.object({ propertyId: idSchema, ...propertyDetailsSchema.entries }),
  output: noOutput,
});

export const deleteProperty = defineOperation({
  name: 'deleteProperty',
  access: 'manager',
  input: v.object({ propertyId: idSchema }),
  output: noOutput,
});

export const addUnit = defineOperation({
  name: 'addUnit',
  access: 'manager',
  input: v.object({ requestId: requestIdSchema, propertyId: idSchema, ...unitDetailsSchema.entries }),
  output: v.object({ unitId: idSchema }),
});

export const updateUnit = defineOperation({
  name: 'updateUnit',
  access: 'manager',
  input: v.object({ unitId: idSchema, ...unitDetailsSchema.entries }),
  output: noOutput,
});

export const deleteUnit = defineOperation({
  name: 'deleteUnit',
  access: 'manager',
  input: v.object({ unitId: idSchema }),
  output: noOutput,
});

export const addLessor = defineOperation({
  name: 'addLessor',
  access: 'manager',
  input: v.object({ requestId: requestIdSchema, ...lessorDetailsSchema.entries }),
  output: v.object({ lessorId: idSchema }),
});

export const updateLessor = defineOperation({
  name: 'updateLessor',
  access: 'manager',
  input: v.object({ lessorId: idSchema, ...lessorDetailsSchema.entries }),
  output: noOutput,
});

export const deleteLessor = defineOperation({
  name: 'deleteLessor',
  access: 'manager',
  input: v.object({ lessorId: idSchema }),
  output: noOutput,
});
