import * as v from 'valibot';
import { useSchemaForm } from '@/components/forms';
import { importChoicesSchema } from '@/domain/imports/operations';
import { DATE_ORDERS } from '@/domain/imports/spelledDates';
import { propertyDetailsSchema } from '@/domain/properties/records';
import { addMonths, dateSchema, dayIn, monthOf } from '@/domain/values/dates';
import { lineUpTo } from '@/domain/values/text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';
import { defaultsIn } from '../properties/form/placeDefaults';

const detailsSchema = v.object({
  dateOrder: v.nullable(v.picklist(DATE_ORDERS)),
  propertyName: lineUpTo(120),
  startDate: v.nullable(dateSchema),
  ...v.pick(propertyDetailsSchema, ['assetType', 'jurisdiction', 'timeZone']).entries,
  ...importChoicesSchema.entries,
});
export type ImportDetails = v.InferOutput<typeof detailsSchema>;

export function useDetailsForm() {
  const user = useUser();
  const today = useToday();
  const { jurisdiction, timeZone } = defaultsIn(user.country, useFormat().timeZone);
  return useSchemaForm(detailsSchema, {
    dateOrder: null,
    propertyName: '',
    startDate: null,
    assetType: 'apartment',
    jurisdiction,
    timeZone,
    lessorId: user.id,
    billFrom: addMonths(dayIn(monthOf(today), 1), 1),
    afterEnd: 'month_to_month',
  });
}
