import type { Job } from '../core/job';
import { addLessor } from './addLessor';
import { addUnit } from './addUnit';
import { createProperty } from './createProperty';
import { deleteLessor } from './deleteLessor';
import { deleteProperty } from './deleteProperty';
import { deleteUnit } from './deleteUnit';
import { updateLessor } from './updateLessor';
import { updateProperty } from './updateProperty';
import { updateUnit } from './updateUnit';

export const propertiesJob: Job = {
  handlers: [
    createProperty,
    updateProperty,
    deleteProperty,
    addUnit,
    updateUnit,
    deleteUnit,
    addLessor,
    updateLessor,
    deleteLessor,
  ],
};
