import { contactSchema } from '@/contract/auth';
import { equipmentSchema } from '@/contract/primitives';
import type { User } from '@/contract/users';
import { allowBlank } from '@/src/features/auth';
import { formatPhone } from '@/src/i18n/formatPhone';

/** An operator can create staff without a phone or company, and those may stay blank. */
export function createProfileFormSchema(user: User) {
  const { phone, company } = contactSchema.shape;
  return contactSchema.extend({
    phone: user.phone ? phone : allowBlank(phone),
    company: user.company ? company : allowBlank(company),
    defaultEquipment: allowBlank(equipmentSchema).transform((size) => size ?? null),
  });
}

export function toProfileFormValues({
  name,
  phone,
  company,
  defaultPlate,
  defaultEquipment,
}: User) {
  return {
    name,
    phone: formatPhone(phone),
    company,
    defaultPlate: defaultPlate ?? '',
    defaultEquipment: defaultEquipment ?? '',
  };
}
