import { isValidContact } from '@okolo/map-core/pages';
import * as v from 'valibot';
import type { Resume } from '../../../api/resumes';
import { i18n } from '../../../i18n';
import {
  createIntegerSchema,
  getRangeMessage,
  getRequiredMessage,
  isAscending,
  requiredTextSchema,
} from '../formFields';

export const CONTACT_VISIBILITIES = ['everyone', 'employers', 'me'] as const;
export const MAXIMUM_POSITION_COUNT = 20;
export const MAXIMUM_CONTACT_LENGTH = 200;
const SKILL_LIMITS = { skillCount: 30, length: 40 };

export function parseSkills(text: string): string[] {
  return [...new Set(text.split(/[,;\n]/).map(skill => skill.trim()))].filter(
    Boolean,
  );
}

function createContactSchema(
  kind: 'phone' | 'email',
): v.GenericSchema<string, string | null> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      value => !value || isValidContact({ kind, value }),
      () => i18n.t(`market:validation.${kind}`),
    ),
    v.transform(value => value || null),
  );
}

const yearSchema = createIntegerSchema(1940, 2100);

const positionSchema = v.pipe(
  v.object({
    role: requiredTextSchema,
    employer: v.string(),
    startYear: v.pipe(
      yearSchema,
      v.check(year => year !== null, getRequiredMessage),
      v.transform(Number),
    ),
    endYear: yearSchema,
  }),
  v.forward(
    v.check(
      ({ startYear, endYear }) => isAscending(startYear, endYear),
      getRangeMessage,
    ),
    ['endYear'],
  ),
);

export const resumeFormSchema = v.object({
  title: requiredTextSchema,
  summary: v.string(),
  skills: v.pipe(
    v.string(),
    v.transform(parseSkills),
    v.check(
      skills =>
        skills.length <= SKILL_LIMITS.skillCount &&
        skills.every(skill => skill.length <= SKILL_LIMITS.length),
      () => i18n.t('market:validation.skills', SKILL_LIMITS),
    ),
  ),
  experience: v.array(positionSchema),
  phone: createContactSchema('phone'),
  email: createContactSchema('email'),
  contactVisibility: v.picklist(CONTACT_VISIBILITIES),
  isSpecialist: v.boolean(),
  isPublished: v.boolean(),
});

export type ResumeFormValues = v.InferInput<typeof resumeFormSchema>;
export type ResumeFormOutput = v.InferOutput<typeof resumeFormSchema>;

export function getResumeValues(resume: Resume | null): ResumeFormValues {
  return {
    title: resume?.title ?? '',
    summary: resume?.summary ?? '',
    skills: resume?.skills.join(', ') ?? '',
    experience: (resume?.experience ?? []).map(position => ({
      ...position,
      startYear: String(position.startYear),
      endYear: String(position.endYear ?? ''),
    })),
    phone: resume?.contacts?.phone ?? '',
    email: resume?.contacts?.email ?? '',
    contactVisibility: resume?.contactVisibility ?? 'me',
    isSpecialist: resume?.isSpecialist ?? false,
    isPublished: resume?.isPublished ?? false,
  };
}
