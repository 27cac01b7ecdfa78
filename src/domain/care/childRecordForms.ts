import { z } from 'zod';
import { createNameSchema, createTextSchema, phoneSchema, shortTextSchema } from '@/domain/validation/fieldSchemas';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

export const profileSchema = z.object({
  address: createTextSchema(SCHEMA_LIMITS.ChildProfile.address),
  parentalResponsibility: createTextSchema(SCHEMA_LIMITS.ChildProfile.parentalResponsibility),
  dietaryNeeds: createTextSchema(SCHEMA_LIMITS.ChildProfile.dietaryNeeds),
  gpName: shortTextSchema,
  gpPhone: phoneSchema,
});

export type ProfileDetails = z.output<typeof profileSchema>;

export const BLANK_PROFILE: ProfileDetails = {
  address: '',
  parentalResponsibility: '',
  dietaryNeeds: '',
  gpName: '',
  gpPhone: '',
};

export const contactSchema = z
  .object({
    name: createNameSchema('Enter their name.'),
    relationship: createTextSchema(SCHEMA_LIMITS.Contact.relationship),
    phone: phoneSchema,
    isEmergencyContact: z.boolean(),
    canCollect: z.boolean(),
  })
  .refine(({ isEmergencyContact, phone }) => !isEmergencyContact || phone !== '', {
    path: ['phone'],
    message: 'An emergency contact needs a phone number.',
  })
  .refine(({ isEmergencyContact, canCollect }) => isEmergencyContact || canCollect, {
    path: ['canCollect'],
    message: 'Turn on at least one of these.',
  });

export type ContactDetails = z.output<typeof contactSchema>;
